import type { LibraryLicense } from './licenseList';
import { getStandardText } from './standardText';

/** `pattern` matches the Maven artifacts, pods or npm packages that contain the library. */
type NativeLibrary = [name: string, pattern: RegExp, license: string, notice: string];

const GOOGLE_TERMS = 'Google’s terms of service';
const PUBLIC_DOMAIN = 'Public domain';
const LICENSES_WITHOUT_TEXT = [GOOGLE_TERMS, PUBLIC_DOMAIN];

const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID_NOTICE = 'Copyright The Android Open Source Project';
const GOOGLE_NOTICE = 'Copyright Google Inc. All rights reserved.';

/** Gradle files and podspecs name their dependencies but not those dependencies' licences. */
// prettier-ignore
const NATIVE_LIBRARIES: NativeLibrary[] = [
  ['Android Image Cropper', /^com\.vanniktech:android-image-cropper$/, 'Apache-2.0', 'Copyright Arthur Teplitzki and Edmodo, Inc.'],
  ['AndroidSVG', /^com\.caverock:/, 'Apache-2.0', 'Copyright Paul LeBeau, Cave Rock Software Ltd.'],
  ['AndroidX', /^androidx\./, 'Apache-2.0', ANDROID_NOTICE],
  ['Apache Commons Codec and IO', /^commons-(codec|io):/, 'Apache-2.0', 'Copyright The Apache Software Foundation. This product includes software developed at The Apache Software Foundation (https://www.apache.org/).'],
  ['APNG4Android', /^com\.github\.penfeizhou\./, 'Apache-2.0', 'Copyright Zhou Pengfei'],
  ['Boost', /^boost$/, 'BSL-1.0', 'Copyright the Boost authors'],
  ['Brotli', /^org\.brotli:/, 'MIT', 'Copyright (c) the Brotli Authors.'],
  ['dav1d', /^libavif\/libdav1d$|:avif-integration$/, 'BSD-2-Clause', 'Copyright (c) VideoLAN and dav1d authors. All rights reserved.'],
  ['double-conversion', /^DoubleConversion$/, 'BSD-3-Clause', 'Copyright the V8 project authors. All rights reserved.'],
  ['Expo Android libraries', /^io\.github\.expo[.:]/, 'MIT', 'Copyright (c) 650 Industries, Inc. and Lukasz Kosmaty'],
  ['fast_float', /^fast_float$/, 'MIT', 'Copyright (c) The fast_float authors'],
  ['fbjni and SoLoader', /^com\.facebook\.(fbjni|soloader):/, 'Apache-2.0', META_NOTICE],
  ['Firebase Cloud Messaging', /^com\.google\.firebase:firebase-messaging$/, 'Apache-2.0', GOOGLE_NOTICE],
  ['fmt', /^fmt$/, 'MIT', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'],
  ['Folly', /^RCT-Folly$/, 'Apache-2.0', META_NOTICE],
  ['Fresco', /^com\.facebook\.fresco:/, 'MIT', META_NOTICE],
  ['Glide', /^com\.github\.bumptech\.glide:/, 'BSD-2-Clause AND MIT AND Apache-2.0', 'Copyright 2014 Google, Inc. All rights reserved. Parts: Copyright Xcellent Creations, Inc. (MIT), Jake Wharton and The Android Open Source Project (Apache-2.0).'],
  ['Glide Transformations', /^jp\.wasabeef:glide-transformations$/, 'Apache-2.0', 'Copyright Wasabeef'],
  ['glog', /^glog$/, 'BSD-3-Clause', GOOGLE_NOTICE],
  ['Google ML Kit', /^com\.google\.mlkit:|:play-services-(mlkit-|code-scanner)/, GOOGLE_TERMS, 'Provided by Google under the ML Kit Terms of Service: https://developers.google.com/ml-kit/terms'],
  ['Google Play services', /^com\.google\.android\.gms:|^com\.android\.installreferrer:/, GOOGLE_TERMS, 'Provided by Google under the Android Software Development Kit License Agreement: https://developer.android.com/studio/terms'],
  ['Google Sign-In for iOS', /^GoogleSignIn$/, 'Apache-2.0', GOOGLE_NOTICE],
  ['Gson', /^com\.google\.code\.gson:/, 'Apache-2.0', GOOGLE_NOTICE],
  ['Hermes', /^hermes-engine$/, 'MIT', META_NOTICE],
  ['javax.inject', /^javax\.inject:/, 'Apache-2.0', 'Copyright (C) The JSR-330 Expert Group'],
  ['JSR 305 annotations', /^com\.google\.code\.findbugs:jsr305$/, 'BSD-3-Clause', 'Copyright (c) JSR305 expert group. All rights reserved.'],
  ['Kotlin', /^org\.jetbrains\.kotlinx?:/, 'Apache-2.0', 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.'],
  ['libavif', /^libavif\b|:avif-integration$/, 'BSD-2-Clause', 'Copyright 2019 Joe Drago. All rights reserved.'],
  ['libwebp', /^SDWebImageWebPCoder$/, 'BSD-3-Clause', GOOGLE_NOTICE],
  ['Material Components for Android', /^com\.google\.android\.material:/, 'Apache-2.0', ANDROID_NOTICE],
  ['Material Design Icons', /^@react-native-vector-icons\/material-design-icons$/, 'Apache-2.0', 'Copyright Pictogrammers'],
  ['OkHttp, Okio and zstd-kmp', /^com\.squareup\.(okhttp3|okio|zstd):/, 'Apache-2.0', 'Copyright Square, Inc.'],
  ['QBImagePicker', /^react-native-image-crop-picker$/, 'MIT', 'Copyright (c) 2015 Katsuma Tanaka'],
  ['React Native Android libraries', /^com\.facebook\.(react|yoga|infer\.annotation):/, 'MIT', META_NOTICE],
  ['SDWebImage', /^SDWebImage$/, 'MIT', 'Copyright (c) Olivier Poitrey'],
  ['SDWebImage coders', /^SDWebImage(AVIF|SVG|WebP)Coder$/, 'MIT', 'Copyright (c) DreamPiggy and Bogdan Poplauschi'],
  ['ShortcutBadger', /^me\.leolin:ShortcutBadger$/, 'Apache-2.0', 'Copyright Leo Lin'],
  ['SQLite', /^expo-sqlite$/, PUBLIC_DOMAIN, 'Its authors have dedicated SQLite to the public domain.'],
  ['TOCropViewController', /^TOCropViewController$/, 'MIT', 'Copyright (c) Tim Oliver'],
  ['uCrop', /^com\.github\.yalantis:ucrop$/, 'Apache-2.0', 'Copyright Yalantis'],
  ['Zstandard', /^com\.squareup\.zstd:/, 'BSD-3-Clause', META_NOTICE],
  ['ZXingObjC', /^ZXingObjC\b/, 'Apache-2.0', 'Copyright ZXing authors'],
];

/** Throws if the licence of one of `dependencies` is unknown. */
export function findNativeLicenses(
  dependencies: string[],
  packageNames: string[]
): LibraryLicense[] {
  const unknownNames = dependencies.filter(
    name => !NATIVE_LIBRARIES.some(([, pattern]) => pattern.test(name))
  );
  if (unknownNames.length > 0) {
    throw new Error(`NATIVE_LIBRARIES has no entry for ${[...new Set(unknownNames)].join(', ')}`);
  }

  const shippedNames = [...dependencies, ...packageNames];
  return NATIVE_LIBRARIES.filter(([, pattern]) =>
    shippedNames.some(name => pattern.test(name))
  ).map(([name, , license, notice]) => {
    const texts = LICENSES_WITHOUT_TEXT.includes(license)
      ? []
      : license.split(' AND ').map(getStandardText);
    return { name, license, text: [notice, ...texts].join('\n\n') };
  });
}
