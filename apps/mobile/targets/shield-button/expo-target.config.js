const extension = require('../extension');

module.exports = (config) =>
  extension(config, {
    type: 'shield-action',
    name: 'PilferShieldButton',
    suffix: 'shield-button',
    frameworks: ['UserNotifications'],
  });
