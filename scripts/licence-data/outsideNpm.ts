export type Work = [name: string, licence: string, credit: string];

const META = "Copyright (c) Meta Platforms, Inc. and affiliates.";
const AOSP = "Copyright The Android Open Source Project";
const TENSORFLOW = "Copyright The TensorFlow Authors";

/** The app's assets, and the native libraries that its npm packages bring in. */
export const OUTSIDE_NPM: Work[] = [
  [
    "Outfit font",
    "OFL-1.1",
    "Copyright 2021 The Outfit Project Authors (https://github.com/Outfitio/Outfit-Fonts)",
  ],
  ["Material Design Icons", "Apache-2.0", "By Pictogrammers"],
  ["TensorFlow COCO SSD MobileNet model", "Apache-2.0", TENSORFLOW],

  ["AndroidX", "Apache-2.0", AOSP],
  ["BLAKE3", "Apache-2.0", "Copyright 2019 Jack O'Connor and Samuel Neves"],
  ["double-conversion", "BSD-3-Clause", "Copyright the V8 project authors"],
  ["fast_float", "MIT", "Copyright The fast_float authors"],
  ["fbjni", "Apache-2.0", META],
  ["fmt", "MIT", "Copyright Victor Zverovich and {fmt} contributors"],
  ["Folly", "Apache-2.0", META],
  ["Fresco", "MIT", META],
  ["glog", "BSD-3-Clause", "Copyright Google Inc."],
  ["Hermes", "MIT", META],
  ["JSON for Modern C++", "MIT", "Copyright Niels Lohmann"],
  ["Kotlin", "Apache-2.0", "Copyright JetBrains s.r.o. and contributors"],
  ["LiteRT", "Apache-2.0", TENSORFLOW],
  ["Material Components for Android", "Apache-2.0", AOSP],
  ["ML Kit barcode scanning", "ML-Kit-Terms", "Copyright Google LLC"],
  ["ncrypto", "MIT", "Copyright (c) 2025 Node.js"],
  ["OkHttp and Okio", "Apache-2.0", "Copyright Square, Inc."],
  ["OpenSSL", "Apache-2.0", "Copyright The OpenSSL Project Authors"],
  ["simdutf", "MIT", "Copyright 2021 The simdutf authors"],
  ["SoLoader", "Apache-2.0", META],
];
