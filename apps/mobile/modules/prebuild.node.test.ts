import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const mobile = fileURLToPath(new URL('..', import.meta.url));
const fromMobile = createRequire(join(mobile, 'package.json'));
const fromTargets = createRequire(fromMobile.resolve('@bacons/apple-targets/package.json'));
const { AndroidConfig } = fromMobile('expo/config-plugins');

const BUNDLE_ID = 'org.school.pilfer';
const GROUP_ENTITLEMENTS = {
  'com.apple.developer.family-controls': true,
  'com.apple.security.application-groups': [`group.${BUNDLE_ID}`],
};

let copy;
const read = (path) => readFileSync(join(copy, path), 'utf8');
const plist = (path) => ({ ...fromTargets('@expo/plist').default.parse(read(path)) });
const manifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(join(copy, path))).manifest;
const names = (elements = []) => elements.map((element) => element.$['android:name']);
const sources = (folder, extension) =>
  readdirSync(join(copy, folder), { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => read(join(folder, path)))
    .join('\n');

const expo = (tool, ...args) =>
  execFileSync(process.execPath, [join(mobile, 'node_modules/expo/bin', tool), ...args], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      IOS_BUNDLE_ID: BUNDLE_ID,
      ANDROID_PACKAGE: BUNDLE_ID,
      APPLE_TEAM_ID: 'ABCDE12345',
    },
  });

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'pilfer-prebuild-'));
  for (const name of ['app.config.js', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(join(mobile, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(mobile, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo('cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('the iOS project', () => {
  function target(name) {
    const { XcodeProject } = fromTargets('@bacons/xcode');
    const project = XcodeProject.open(join(copy, 'ios/Pilfer.xcodeproj/project.pbxproj'));
    const { props } = project.rootObject.props.targets.find((each) => each.props.name === name);
    return {
      ...props,
      settings: props.buildConfigurationList.props.buildConfigurations.map((c) => c.props.buildSettings),
    };
  }

  it.each([
    ['Pilfer', BUNDLE_ID],
    ['PilferMonitor', `${BUNDLE_ID}.monitor`],
    ['PilferShieldLook', `${BUNDLE_ID}.shield-look`],
    ['PilferShieldButton', `${BUNDLE_ID}.shield-button`],
  ])('signs %s with Family Controls and the App Group, for iOS 16.4', (name, id) => {
    const { settings } = target(name);
    expect(settings).toHaveLength(2);
    for (const each of settings) {
      expect(each).toMatchObject({ PRODUCT_BUNDLE_IDENTIFIER: id, DEVELOPMENT_TEAM: 'ABCDE12345' });
      expect(String(each.IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
      expect(plist(join('ios', each.CODE_SIGN_ENTITLEMENTS))).toEqual(GROUP_ENTITLEMENTS);
    }
  });

  it('embeds the three extensions in the app', () => {
    const copied = target('Pilfer').buildPhases.flatMap((phase) => phase.props.files ?? []);
    const embedded = copied.map((file) => file.props.fileRef?.props.path).filter((path) => path?.endsWith('.appex'));
    expect(embedded.sort()).toEqual(['PilferMonitor.appex', 'PilferShieldButton.appex', 'PilferShieldLook.appex']);
  });

  it.each([
    ['monitor', 'com.apple.deviceactivity.monitor-extension', 'DeviceActivityMonitor'],
    ['shield-look', 'com.apple.ManagedSettingsUI.shield-configuration-service', 'ShieldConfigurationDataSource'],
    ['shield-button', 'com.apple.ManagedSettings.shield-action-service', 'ShieldActionDelegate'],
  ])('gives %s its extension point, its principal class and each type of ours that it uses', (folder, point, base) => {
    const { NSExtension } = plist(`targets/${folder}/Info.plist`);
    const swift = sources(`targets/${folder}`, '.swift').replace(/\/\/.*/g, '');
    expect(NSExtension.NSExtensionPointIdentifier).toBe(point);
    expect(swift).toContain(`class ${NSExtension.NSExtensionPrincipalClass.split('.')[1]}: ${base} {`);
    expect(swift).not.toContain('ExpoModulesCore');

    const ours = [...sources('modules/shield/ios', '.swift').matchAll(/^(?:final )?(?:struct|class|enum) (\w+)/gm)];
    const used = ours.filter(([, type]) => new RegExp(`\\b${type}\\b`).test(swift));
    for (const [declaration] of used) expect(swift).toContain(declaration);
  });

  it('explains the camera and photos, and asks for no microphone', () => {
    const info = plist('ios/Pilfer/Info.plist');
    expect(info.NSCameraUsageDescription).toMatch(/your notes/);
    expect(info.NSPhotoLibraryUsageDescription).toMatch(/notes/);
    expect(info).not.toHaveProperty('NSMicrophoneUsageDescription');
  });
});

describe('the Android project', () => {
  const MODULE = 'modules/shield/android/src/main';

  it('declares the guard and its restarts, by classes that exist', async () => {
    const { service, receiver } = (await manifest(`${MODULE}/AndroidManifest.xml`)).application[0];
    expect(service[0].$).toMatchObject({ 'android:foregroundServiceType': 'specialUse', 'android:exported': 'false' });
    expect(names(service[0].property)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
    expect(names(receiver[0]['intent-filter'][0].action)).toEqual(
      ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET', 'TIMEZONE_CHANGED'].map(
        (a) => `android.intent.action.${a}`,
      ),
    );
    for (const name of names([...service, ...receiver])) {
      expect(existsSync(join(copy, MODULE, 'java', `${name.replaceAll('.', '/')}.kt`)), name).toBe(true);
    }
  });

  it('asks for what the locks need, and strips exact alarms and the microphone', async () => {
    const files = await Promise.all(
      [MODULE, 'android/app/src/main'].map((path) => manifest(`${path}/AndroidManifest.xml`)),
    );
    const all = files.flatMap((file) => file['uses-permission']);
    const having = (node) =>
      names(all.filter((each) => each.$['tools:node'] === node)).map((name) => name.split('.')[2]);
    const needed = [
      'PACKAGE_USAGE_STATS',
      'SYSTEM_ALERT_WINDOW',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
    ];
    expect(having(undefined)).toEqual(expect.arrayContaining([...needed, 'RECEIVE_BOOT_COMPLETED']));
    expect(having(undefined).join()).not.toMatch(/QUERY_ALL_PACKAGES|EXACT_ALARM|ACCESSIBILITY/);
    expect(having('remove')).toEqual(expect.arrayContaining(['SCHEDULE_EXACT_ALARM', 'RECORD_AUDIO']));
  });

  it('opens the link behind the Study button', () => {
    expect(sources(MODULE, '.kt')).toContain('"pilfer://session"');
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('<data android:scheme="pilfer"/>');
  });

  it('has each resource that the Kotlin and the layouts name', () => {
    const xml = sources(`${MODULE}/res`, '.xml');
    const files = readdirSync(join(copy, MODULE, 'res'), { recursive: true }).join('\n');
    const used = [...(sources(MODULE, '.kt') + xml).matchAll(/(?:\bR\.|@)(\w+)[./](pilfer_\w+)/g)];
    expect(used.length).toBeGreaterThan(20);
    for (const [reference, type, name] of used) {
      const declared = new RegExp(`<${type} name="${name}"|@\\+${type}/${name}"|^${type}\\S*/${name}\\.`, 'm');
      expect(declared.test(`${xml}\n${files}`), reference).toBe(true);
    }
  });

  it('raises the storage limit and the oldest Android, and finds Notifee’s core', () => {
    const properties = read('android/gradle.properties');
    expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
    expect(properties).toMatch(/^android\.minSdkVersion=29$/m);
    const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)[1]);
    expect(existsSync(join(url, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  });
});

describe('the modules', () => {
  const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
  const declared = (module, types) =>
    types.flatMap((type) => {
      const [body] = new RegExp(`type ${type} = .*?^};`, 'ms').exec(read(`modules/${module}/index.ts`));
      return found(body, /^ {2}(?!addListener)(\w+)[(:]/gm);
    });

  it.each([
    ['shield', 'apple', 'ios', '.swift', ['CommonModule', 'IosModule']],
    ['shield', 'android', 'android', '.kt', ['CommonModule', 'AndroidModule']],
    ['store-billing', 'apple', 'ios', '.swift', ['StoreBilling']],
  ])('link %s for %s, under the names that TypeScript calls', (module, platform, folder, extension, types) => {
    const native = sources(`modules/${module}/${folder}`, extension);
    const typeScript = read(`modules/${module}/index.ts`);
    const linked = JSON.parse(expo('autolinking', 'resolve', '--platform', platform, '--json')).modules;
    const [, className] = /class (\w+) ?: Module\b/.exec(native);
    expect(JSON.stringify(linked.find((each) => each.packageName === module))).toContain(`${className}"`);

    expect(found(native, /^\s+Name\("(\w+)"/gm)).toEqual(found(typeScript, /NativeModule<\w+>\('(\w+)'/g));
    expect(found(native, /(?:AsyncFunction|Constant)(?:<.*>)?\("(\w+)"/g)).toEqual(declared(module, types).sort());
    expect(found(native, /Events\("(\w+)"/g)).toEqual(found(typeScript, /event: '(\w+)'/g));
  });

  it.each([
    ['ios', '.swift', /"(\w+)":/g],
    ['android', '.kt', /"(\w+)" to/g],
  ])('fill every field that TypeScript reads on %s', (folder, extension, key) => {
    const fields = declared('shield', folder === 'ios' ? ['Health'] : ['Health', 'InstalledApp']);
    expect(found(sources(`modules/shield/${folder}`, extension), key)).toEqual(expect.arrayContaining(fields));
  });
});
