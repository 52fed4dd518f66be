/* Without the script, the browser's own control shows, since it names the chosen files. */
.picker span {
  display: none;
}
.picker input {
  padding: 10px;
  border: 1px dashed var(--brand-mid);
  color: var(--muted);
  font-size: 0.8125rem;
  cursor: pointer;
}

::file-selector-button {
  min-height: 44px;
  margin-right: 10px;
  padding-inline: 14px;
  border: 0;
  border-radius: 999px;
  background: var(--brand-tint);
  color: var(--brand);
  font: inherit;
  font-weight: 700;
}

.tiled {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 10px;
}

.tiled .picker {
  position: relative;
  display: grid;
  place-items: center;
  border: 1px dashed var(--brand-mid);
  border-radius: 14px;
}
.tiled .picker:first-child {
  grid-column: 1 / -1;
  min-height: 96px;
}
.tiled .picker[hidden] {
  display: none;
}
.tiled .picker:hover,
.tiled .picker:active {
  background: var(--brand-tint);
}
.tiled .picker:focus-within {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}
.tiled .picker span {
  display: grid;
  justify-items: center;
  gap: 4px;
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
}
.tiled input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
}

.thumbnail {
  position: relative;
}
.thumbnail img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
  background: var(--well);
  object-fit: cover;
}
.thumbnail button {
  position: absolute;
  top: -4px;
  right: -4px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}
.thumbnail button:active {
  opacity: 0.75;
}
.thumbnail .icon {
  width: 28px;
  height: 28px;
  padding: 3px;
  border: 2px solid var(--card);
  border-radius: 50%;
  background: var(--ink);
  color: var(--card);
  stroke-width: 2.4;
}
