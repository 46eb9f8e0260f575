const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

function getPermissionTexts(language) {
  const { permissions } = require(path.join(LOCALES_DIRECTORY, `${language}.json`)).translation;
  return {
    NSMicrophoneUsageDescription: permissions.microphone,
    NSSpeechRecognitionUsageDescription: permissions.speech_recognition,
  };
}

// Adds the native permission texts of every language to app.json.
module.exports = ({ config }) => {
  const languages = readdirSync(LOCALES_DIRECTORY).map((name) => path.basename(name, '.json'));
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...getPermissionTexts('en') } },
    locales: Object.fromEntries(
      languages.map((language) => [language, { ios: getPermissionTexts(language) }]),
    ),
  };
};
