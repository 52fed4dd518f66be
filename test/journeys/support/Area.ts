import type { Locator } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Locator['getByRole']>[0];

const TAPPABLE: Role[] = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'];

const startingWith = (text: string, then: string) =>
  new RegExp(`^${text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')}${then}`);

/** "Pantry" finds "Pantry" and "Pantry, 3 running low", but not "Pantry settings". */
const wholeOrFirstPart = (name: Name) =>
  typeof name === 'string' ? startingWith(name, '($|, )') : name;

/** Finds only what is showing: React Navigation keeps the screens underneath in the page. */
export class Area {
  constructor(protected readonly root: Locator) {}

  /** A string must be an element's whole text. */
  text(text: Name) {
    return this.showing(this.root.getByText(text, { exact: true }));
  }

  role(role: Role, name?: Name) {
    return this.root.getByRole(role, { name: name && wholeOrFirstPart(name) });
  }

  labelled(label: Name) {
    return this.showing(this.root.getByLabel(wholeOrFirstPart(label)));
  }

  /** A string also finds a row by its title. */
  control(name: Name) {
    const named = TAPPABLE.map(role => this.role(role, name)).reduce((any, next) => any.or(next));
    if (typeof name !== 'string') return named;
    const title = this.root.page().getByText(name, { exact: true });
    return named.or(this.role('button', startingWith(name, ' ')).filter({ has: title }));
  }

  field(label: Name) {
    return this.labelled(label).and(this.root.page().locator('input, textarea'));
  }

  within(part: Locator) {
    return new Area(part);
  }

  tap(name: Name) {
    return this.control(name).click();
  }

  fill(label: Name, text: string) {
    return this.field(label).fill(text);
  }

  private showing(locator: Locator) {
    const inFront = this.root.page().locator(':not([aria-hidden="true"] *, [inert] *)');
    return locator.filter({ visible: true }).and(inFront);
  }
}
