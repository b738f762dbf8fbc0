module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.TOPSET_SERVER_URL);
  const isHttpsUrl = URL.canParse(serverUrl) && serverUrl.startsWith('https://');
  if (api.env('production') && !isHttpsUrl) {
    throw new Error(
      `TOPSET_SERVER_URL must be an https:// URL in a release build, got ${serverUrl}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-inline-environment-variables', { include: ['TOPSET_SERVER_URL'] }]],
  };
};
