const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

// Android caps AsyncStorage at 6 MB by default, which a few hundred journeys would fill.
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherItems, SIZE_PROPERTY] };
  });
};
