const extension = require('../extension');

module.exports = (config) =>
  extension(config, { type: 'shield-config', name: 'PilferShieldLook', suffix: 'shield-look' });
