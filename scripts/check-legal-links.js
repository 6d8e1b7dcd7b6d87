// Gradle and Xcode run this before a store build. Xcode lists lines that begin with "error:".
const {legal} = require('../app.json');

for (const page of ['privacyPolicy', 'termsOfUse']) {
  if (!/^https:\/\/[^\s/]+\.\S+$/.test(legal?.[page])) {
    console.error(
      `error: A store build needs an https address for legal.${page} in app.json. See docs/phones.md.`,
    );
    process.exitCode = 1;
  }
}
