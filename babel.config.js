module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle-kit's migration index imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
