const app = require('../tailwind.config');

/** The app's styles, and the classes of the panel around it. */
module.exports = { ...app, content: [...app.content.files, './dev/browser/**/*.{ts,tsx}'] };
