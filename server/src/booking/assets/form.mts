/// <reference lib="dom" />
// Runs in the visitor's browser.
// Comforts only: the form works without this script, and the server checks everything again.

function find<Found extends HTMLElement>(within: ParentNode, selector: string): Found {
  const found = within.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

function showWhenSending(form: HTMLElement): void {
  const button = find<HTMLButtonElement>(form, '[type=submit]');
  const label = find(button, 'span');
  const restingLabel = label.textContent;
  const setBusy = (isBusy: boolean): void => {
    button.disabled = isBusy;
    label.textContent = isBusy ? 'Sending…' : restingLabel;
  };
  form.addEventListener('submit', () => setBusy(true));
  // The visitor came back, carried on typing or pressed Stop.
  window.addEventListener('pageshow', () => setBusy(false));
  form.addEventListener('input', () => setBusy(false));
  window.navigation?.addEventListener('navigateerror', () => setBusy(false));
}

function showThumbnails(input: HTMLInputElement): void {
  const { mostPhotos, mostBytes, countAdvice, sizeAdvice, formatAdvice } = input.dataset;
  const picker = find(document, '.picker');
  const error = find(document, '#photos-error');
  const template = find<HTMLTemplateElement>(document, '#thumbnail').content;
  const chosen = new Set<File>();

  function updateInput(): void {
    const transfer = new DataTransfer();
    for (const file of chosen) transfer.items.add(file);
    input.files = transfer.files;
    picker.hidden = chosen.size >= Number(mostPhotos);
  }

  function adviceOn({ type, size }: File): string | undefined {
    if (type && !input.accept.split(',').includes(type)) return formatAdvice;
    if (size > Number(mostBytes)) return sizeAdvice;
    return chosen.size >= Number(mostPhotos) ? countAdvice : undefined;
  }

  function refuse(file: File, advice = ''): void {
    error.append(`We couldn’t use “${file.name}”. ${advice} `);
  }

  function add(file: File): void {
    const thumbnail = find(document.importNode(template, true), '.thumbnail');
    const image = find<HTMLImageElement>(thumbnail, 'img');
    const removeButton = find(thumbnail, 'button');
    const remove = (): void => {
      URL.revokeObjectURL(image.src);
      thumbnail.remove();
      chosen.delete(file);
      updateInput();
    };
    image.alt = file.name;
    image.src = URL.createObjectURL(file);
    image.addEventListener('error', () => {
      remove();
      refuse(file, formatAdvice);
    });
    removeButton.setAttribute('aria-label', `Remove ${file.name}`);
    removeButton.addEventListener('click', () => {
      remove();
      error.replaceChildren();
      input.focus();
    });
    chosen.add(file);
    picker.before(thumbnail);
  }

  function takePicked(): void {
    for (const file of input.files ?? []) {
      const advice = adviceOn(file);
      if (advice) refuse(file, advice);
      else add(file);
    }
    updateInput();
  }

  // On a slow connection, photos can be picked before the script arrives.
  takePicked();
  find(document, '.photos').classList.add('tiled');
  input.addEventListener('change', () => {
    error.replaceChildren();
    input.removeAttribute('aria-invalid');
    document.querySelector('.reminder')?.remove();
    takePicked();
  });
}

showWhenSending(find(document, 'form'));
const photoInput = document.querySelector<HTMLInputElement>('#photos');
if (photoInput) showThumbnails(photoInput);
