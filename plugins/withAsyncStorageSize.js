const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB would fill up after about 50,000 transactions.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
