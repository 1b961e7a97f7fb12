const extension = require('../extension');

module.exports = (config) =>
  extension(config, {
    type: 'device-activity-monitor',
    name: 'PilferMonitor',
    suffix: 'monitor',
    frameworks: ['FamilyControls', 'ManagedSettings'],
  });
