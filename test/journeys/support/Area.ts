import type { Locator } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Locator['getByRole']>[0];

const TAPPABLE: Role[] = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem'];

/** "Pantry" finds "Pantry" and "Pantry, 3 running low", but not "Pantry settings". */
const wholeOrFirstPart = (name: Name) =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')}($|, )`)
    : name;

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

  control(name: Name) {
    return TAPPABLE.map(role => this.role(role, name)).reduce((any, next) => any.or(next));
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
