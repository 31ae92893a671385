import baseConfig from '../../playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  projects: [{ name: 'storeListing' }],
  webServer: { ...baseConfig.webServer, cwd: '../..' },
};
