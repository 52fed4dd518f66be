const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

/** Does Metro's job for global.css, so that classes become the styles that a phone would get. */
module.exports = {
  // The result depends on every file that names a class.
  getCacheKey: () => randomUUID(),
  process(_source, file) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', file],
      { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
    );
    return { code: `module.exports = ${JSON.stringify(css)};` };
  },
};
