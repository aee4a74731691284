import { describe, expect, it } from 'vitest';

import { runExpoCli } from './expoCli';
import { findLanguage, LANGUAGES } from '../../src/domain/language';

type ManifestElement = { $: Record<string, string> };

const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

describe('the iOS configuration', () => {
  const { entitlements, infoPlist } = ios;

  it('has the store identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.quietcrane.mobile');
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it('supports every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('declares every shipped language', () => {
    expect(infoPlist.CFBundleLocalizations.map(findLanguage)).toEqual(LANGUAGES);
  });

  it('disables right-to-left layout', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('requests neither the microphone nor any other protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('has neither the push entitlement nor any other', () => {
    expect(entitlements).toEqual({});
  });

  it('includes the records in the system backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('the Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions: ManifestElement[] = manifest['uses-permission'];

  it('has the store identifier', () => {
    expect(config.android.package).toBe('app.quietcrane.mobile');
  });

  it('supports every orientation', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it('disables right-to-left layout', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('keeps the activity when the system font size changes', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('fontScale');
  });

  it('declares only the audio settings and vibration permissions', () => {
    const declaredNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(declaredNames.sort()).toEqual([
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s even when a library declares it', (name) => {
    expect(permissions).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });

  it('has no background audio service', () => {
    expect(application).not.toHaveProperty('service');
  });

  it('raises the AsyncStorage capacity to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('includes the records in the system backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });
});
