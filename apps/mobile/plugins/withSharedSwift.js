const { copyFileSync, mkdirSync, rmSync } = require('node:fs');
const { basename, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SHELF = ['Core/Shelf.swift', 'AppGroup.swift'];
const SOURCES = {
  monitor: [...SHELF, 'Core/LockPlan.swift', 'Core/Enforcer.swift', 'ScreenTimeShields.swift'],
  'shield-button': [...SHELF, 'Core/LockPlan.swift'],
};

/** An extension cannot link the module's pod, which brings all of Expo, so it compiles copies of the files it needs. */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { projectRoot } = mod.modRequest;
      for (const [target, files] of Object.entries(SOURCES)) {
        const folder = join(projectRoot, 'targets', target, 'Copied');
        rmSync(folder, { recursive: true, force: true });
        mkdirSync(folder);
        for (const file of files)
          copyFileSync(join(projectRoot, 'modules/shield/ios', file), join(folder, basename(file)));
      }
      return mod;
    },
  ]);
