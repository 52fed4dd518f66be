// Comforts only: the form works without this script, and the server checks everything again.

function showWhenSending(form) {
  const button = form.querySelector('[type=submit]');
  const label = button.querySelector('span');
  const restingLabel = label.textContent;
  const setBusy = isBusy => {
    button.disabled = isBusy;
    label.textContent = isBusy ? 'Sending…' : restingLabel;
  };
  form.addEventListener('submit', () => setBusy(true));
  // The visitor came back, carried on typing or pressed Stop.
  window.addEventListener('pageshow', () => setBusy(false));
  form.addEventListener('input', () => setBusy(false));
  window.navigation?.addEventListener('navigateerror', () => setBusy(false));
}

function showThumbnails(input) {
  const { mostPhotos, mostBytes, countAdvice, sizeAdvice, formatAdvice } = input.dataset;
  const picker = input.closest('.picker');
  const error = document.getElementById('photos-error');
  const template = document.getElementById('thumbnail').content.firstElementChild;
  const chosen = new Set();

  function updateInput() {
    const transfer = new DataTransfer();
    for (const file of chosen) transfer.items.add(file);
    input.files = transfer.files;
    picker.hidden = chosen.size >= Number(mostPhotos);
  }

  function adviceOn({ type, size }) {
    if (type && !input.accept.split(',').includes(type)) return formatAdvice;
    if (size > Number(mostBytes)) return sizeAdvice;
    return chosen.size >= Number(mostPhotos) ? countAdvice : null;
  }

  function refuse(file, advice) {
    error.append(`We couldn’t use “${file.name}”. ${advice} `);
  }

  function add(file) {
    const thumbnail = template.cloneNode(true);
    const [image, removeButton] = thumbnail.children;
    const remove = () => {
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

  function takePicked() {
    for (const file of input.files) {
      const advice = adviceOn(file);
      if (advice) refuse(file, advice);
      else add(file);
    }
    updateInput();
  }

  // On a slow connection, photos can be picked before the script arrives.
  takePicked();
  picker.parentElement.classList.add('tiled');
  input.addEventListener('change', () => {
    error.replaceChildren();
    input.removeAttribute('aria-invalid');
    document.querySelector('.reminder')?.remove();
    takePicked();
  });
}

const form = document.querySelector('form');
showWhenSending(form);
if (form.elements.photos) showThumbnails(form.elements.photos);
