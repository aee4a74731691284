import { describe, expect, test } from 'vitest';

import { findLanguage, LANGUAGES } from '@/domain/localization/language';

import { runExpoCli } from './expoCli';

type ManifestElement = { $: Record<string, string> };

const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

describe('the iOS configuration', () => {
  const { entitlements, infoPlist } = ios;

  test('has the store identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.quietcrane.mobile');
  });

  test('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test('supports every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('declares every shipped language', () => {
    expect(infoPlist.CFBundleLocalizations.map(findLanguage)).toEqual(LANGUAGES);
  });

  test('disables right-to-left layout', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('requests neither the microphone nor any other protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('has neither the push entitlement nor any other', () => {
    expect(entitlements).toEqual({});
  });

  test('includes the records in the system backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('the Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions: ManifestElement[] = manifest['uses-permission'];

  test('has the store identifier', () => {
    expect(config.android.package).toBe('app.quietcrane.mobile');
  });

  test('supports every orientation', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('disables right-to-left layout', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('keeps the activity when the system font size changes', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('fontScale');
  });

  test('declares only the audio settings and vibration permissions', () => {
    const declaredNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(declaredNames.sort()).toEqual([
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s even when a library declares it', (name) => {
    expect(permissions).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });

  test('has no background audio service', () => {
    expect(application).not.toHaveProperty('service');
  });

  test('raises the AsyncStorage capacity to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('includes the records in the system backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });
});
