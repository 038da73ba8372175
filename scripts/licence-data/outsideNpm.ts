export type Work = [name: string, licence: string, credit: string];

const META = "Copyright (c) Meta Platforms, Inc. and affiliates.";
const AOSP = "Copyright The Android Open Source Project";
const GOOGLE = "Copyright Google LLC";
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
  ["TensorFlow MobileNet v3 embedder model", "Apache-2.0", TENSORFLOW],

  ["AndroidX", "Apache-2.0", AOSP],
  ["BLAKE3", "Apache-2.0", "Copyright 2019 Jack O'Connor and Samuel Neves"],
  ["Boost", "BSL-1.0", "By the Boost contributors"],
  ["Dagger", "Apache-2.0", "Copyright The Dagger Authors"],
  ["double-conversion", "BSD-3-Clause", "Copyright the V8 project authors"],
  ["fast_float", "MIT", "Copyright The fast_float authors"],
  ["fastpbkdf2", "CC0-1.0", "By Joseph Birr-Pixton"],
  ["fbjni", "Apache-2.0", META],
  ["Firebase components and Data Transport", "Apache-2.0", GOOGLE],
  ["fmt", "MIT", "Copyright Victor Zverovich and {fmt} contributors"],
  ["Folly", "Apache-2.0", META],
  ["Fresco", "MIT", META],
  ["glog", "BSD-3-Clause", "Copyright Google Inc."],
  ["Google Play services base", "Android-SDK-Terms", GOOGLE],
  ["Guava", "Apache-2.0", "Copyright The Guava Authors"],
  ["Hermes", "MIT", META],
  [
    "Kotlin and kotlinx.coroutines",
    "Apache-2.0",
    "Copyright JetBrains s.r.o. and contributors",
  ],
  [
    "libjpeg-turbo",
    "BSD-3-Clause",
    "Copyright D. R. Commander. This software is based in part on the work of the Independent JPEG Group.",
  ],
  ["libyuv", "BSD-3-Clause", "Copyright 2011 The LibYuv Project Authors"],
  ["LiteRT", "Apache-2.0", TENSORFLOW],
  ["Material Components for Android", "Apache-2.0", AOSP],
  ["ML Kit barcode scanning", "ML-Kit-Terms", GOOGLE],
  ["ncrypto", "MIT", "Copyright (c) 2025 Node.js"],
  ["OkHttp and Okio", "Apache-2.0", "Copyright Square, Inc."],
  ["OpenSSL", "Apache-2.0", "Copyright The OpenSSL Project Authors"],
  ["Public Suffix List", "MPL-2.0", "From https://publicsuffix.org/list/"],
  ["simdutf", "MIT", "Copyright 2021 The simdutf authors"],
  ["SoLoader", "Apache-2.0", META],
  ["ThreadSafeQueue", "BSD-2-Clause", "Copyright (c) 2013 Juan Palacios"],
  ["ThumbHash", "MIT", "Copyright (c) 2023 Evan Wallace"],
];
