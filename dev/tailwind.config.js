const app = require('../tailwind.config');

/** Each of these gives every element variables of its own, which a browser is slow to work out. */
const UNUSED = `preflight backdropFilter backgroundOpacity borderOpacity borderSpacing boxShadow
  contain filter fontVariantNumeric gradientColorStops ringWidth scrollSnapType textOpacity
  touchAction transform`.split(/\s+/);

/** The app's styles, and the classes of the panel around it. */
module.exports = {
  ...app,
  content: [...app.content.files, './dev/browser/**/*.{ts,tsx}'],
  corePlugins: Object.fromEntries(UNUSED.map(plugin => [plugin, false])),
};
