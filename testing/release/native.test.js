// Reads the native projects that `expo prebuild` generates; no SDK is needed.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const ROOT = path.join(__dirname, "../..");
const BRIDGE = path.join(ROOT, "modules/store-bridge");
const COPIED = [
  "app.config.js",
  "package.json",
  "assets",
  "content",
  "plugins",
];

// Prebuild edits the project that it runs in, so it runs in a copy.
const copy = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-search-"));
const read = (...parts) => fs.readFileSync(path.join(...parts), "utf8");
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, captured]) => captured);

function runTool(tool, command, cwd) {
  const options = { cwd, encoding: "utf8" };
  return execFileSync(
    process.execPath,
    [require.resolve(tool), ...command],
    options,
  );
}

function linking(platform) {
  const command = ["resolve", "--platform", platform, "--json"];
  return JSON.parse(runTool("expo/bin/autolinking", command, ROOT));
}

const linkedModules = (platform) => linking(platform).modules;

beforeAll(() => {
  for (const name of COPIED) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), {
      recursive: true,
    });
  }
  const modules = path.join(ROOT, "node_modules");
  fs.symlinkSync(modules, path.join(copy, "node_modules"), "junction");
  const template = path.join(modules, "expo/template.tgz");
  runTool(
    "expo/bin/cli",
    ["prebuild", "--no-install", "--template", template],
    copy,
  );
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

describe("Android", () => {
  const main = path.join(copy, "android/app/src/main");

  test("is left out of cloud backup and device transfer", () => {
    const manifest = read(main, "AndroidManifest.xml");
    expect(manifest).toContain('android:allowBackup="false"');
    const [name] = captures(manifest, /dataExtractionRules="@xml\/(\w+)"/g);
    const rules = read(main, `res/xml/${name}.xml`);
    expect(rules).not.toContain("<include");
    for (const kind of ["cloud-backup", "device-transfer"]) {
      const [section] = captures(
        rules,
        new RegExp(`<${kind}>(.*)</${kind}>`, "gs"),
      );
      expect(captures(section, /<exclude domain="(\w+)" path="\."/g)).toEqual([
        "root",
        "file",
        "database",
        "sharedpref",
        "external",
      ]);
    }
  });

  test("keeps its activity through a change of settings, and a bank's app", () => {
    const manifest = read(main, "AndroidManifest.xml");
    const [changes] = captures(manifest, /android:configChanges="([^"]+)"/g);
    expect(changes.split("|")).toEqual(
      expect.arrayContaining([
        "uiMode",
        "fontScale",
        "density",
        "locale",
        "layoutDirection",
        "fontWeightAdjustment",
      ]),
    );
    expect(captures(manifest, /launchMode="(\w+)"/g)).toEqual(["singleTop"]);
  });

  test("is shrunk and optimised for release, keeping what is found by reflection", () => {
    const properties = read(copy, "android/gradle.properties");
    expect(properties).toMatch(/^android.enableMinifyInReleaseBuilds=true$/m);
    expect(properties).toMatch(
      /^android.enableShrinkResourcesInReleaseBuilds=true$/m,
    );
    expect(
      captures(
        read(copy, "android/app/build.gradle"),
        /ProguardFile\("(.+?)"/g,
      ),
    ).toEqual(["proguard-android-optimize.txt"]);
    const rules = read(copy, "android/app/proguard-rules.pro");
    const sources = {
      "lostpetsearch.storebridge": BRIDGE,
      "expo.modules.kotlin.records": path.join(
        ROOT,
        "node_modules/expo-modules-core",
      ),
    };
    for (const [name, folder] of Object.entries(sources)) {
      expect(rules).toContain(`-keep class ${name}.** { *; }`);
      expect(
        fs.existsSync(
          path.join(folder, "android/src/main/java", ...name.split(".")),
        ),
      ).toBe(true);
    }
  });

  test("declares both languages, and has a Japanese name", () => {
    const locales = read(main, "res/xml/locales_config.xml");
    expect(captures(locales, /android:name="(\w+)"/g)).toEqual(["en", "ja"]);
    expect(read(main, "res/values-b+ja/strings.xml")).toMatch(
      /name="app_name">"迷子ペット/,
    );
  });

  test("asks for three permissions, counting those that libraries merge in", () => {
    const { dependencies } = require("../../package.json");
    const libraries = [
      ...linkedModules("android").flatMap((m) =>
        m.projects.map((p) => p.sourceDir),
      ),
      ...Object.keys(dependencies).map((d) =>
        path.join(ROOT, "node_modules", d, "android"),
      ),
    ];
    const tags = [path.join(copy, "android/app"), ...libraries]
      .map((folder) => path.join(folder, "src/main/AndroidManifest.xml"))
      .filter((file) => fs.existsSync(file))
      .flatMap((file) => captures(read(file), /(<uses-permission[^>]*>)/g));
    const nameIn = (tag) => captures(tag, /name="[\w.]+\.(\w+)"/g)[0];
    const removed = tags
      .filter((tag) => tag.includes('node="remove"'))
      .map(nameIn);
    const asked = tags.map(nameIn).filter((name) => !removed.includes(name));
    expect(new Set(asked)).toEqual(
      new Set(["INTERNET", "BILLING", "WRITE_EXTERNAL_STORAGE"]),
    );
  });
});

test("iOS explains its photo permissions and the unused camera, asks for no others, and may dial", () => {
  const plist = read(copy, "ios/LostPetSearch/Info.plist");
  const purposes = [
    ...plist.matchAll(/(\w+UsageDescription)<\/key>\s*<string>(.*)</g),
  ];
  expect(
    Object.fromEntries(purposes.map(([, key, text]) => [key, text])),
  ).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/does not use the camera/),
    NSPhotoLibraryAddUsageDescription:
      expect.stringMatching(/saves your poster/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(
      /photo that you choose/,
    ),
  });
  expect(plist).toMatch(
    /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</,
  );
});

test("iOS adopts the scene life cycle", () => {
  expect(read(copy, "ios/LostPetSearch/Info.plist")).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  const delegate = read(copy, "ios/LostPetSearch/AppDelegate.swift");
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("UIWindow(frame:");
});

test("iOS declares both languages, with its name and permissions in Japanese", () => {
  expect(read(copy, "ios/LostPetSearch/Info.plist")).toMatch(
    /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ja</,
  );
  const strings = read(
    copy,
    "ios/LostPetSearch/Supporting/ja.lproj/InfoPlist.strings",
  );
  expect(captures(strings, /^(\w+) = "[^a-z"]+";$/gm)).toEqual([
    "CFBundleDisplayName",
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
  ]);
});

describe("the photo picker on iOS", () => {
  function livePhotoChecks() {
    const [{ podspecDir }] = linkedModules("apple").find(
      ({ packageName }) => packageName === "expo-image-picker",
    ).pods;
    return captures(
      read(podspecDir, "MediaHandler.swift"),
      /^ *(if .*canLoadObject\(ofClass: PHLivePhoto.*)/gm,
    );
  }

  test("asks about a Live Photo only if one is wanted; if not, run npm run dependencies", () => {
    const isGuarded = (line) =>
      line.startsWith("if options.mediaTypes.contains(.livePhotos) && ");
    expect(livePhotoChecks().filter((line) => !isGuarded(line))).toEqual([]);
  });

  test("is patched by npm's own install, for a build made in Xcode", () => {
    const { scripts } = require("../../package.json");
    expect(scripts.dependencies).toBe("node scripts/patchImagePicker.js");
  });

  test("still needs its patch; if not, remove that and buildFromSource", () => {
    const unfixed = /\/\/ Patched by|PHLivePhoto.self\) && options/;
    expect(livePhotoChecks()).toEqual([expect.stringMatching(unfixed)]);
  });

  test("is built from source, as a precompiled copy would lack the patch", () => {
    expect(linking("apple").configuration.buildFromSource).toEqual([
      "expo-image-picker",
    ]);
  });
});

// Autolinking lists a misspelt class too, so names are matched to the sources.
describe("the store bridge", () => {
  const SHARED = [
    "getPrice",
    "purchase",
    "getPurchases",
    "finish",
    "getOriginalPurchase",
  ];
  const bridgeOn = (platform) =>
    linkedModules(platform).find((m) => m.packageName === "store-bridge");

  function expectInterface(source, functions) {
    expect(captures(source, /AsyncFunction\("(\w+)"\)/g).sort()).toEqual(
      functions.sort(),
    );
    expect(source).toContain('Name("StoreBridge")');
    expect(source).toContain('Events("onPurchasesUpdated")');
  }

  test("is linked on iOS", () => {
    const [{ class: name }] = bridgeOn("apple").modules;
    const source = read(BRIDGE, `ios/${name}.swift`);
    expect(source).toContain(`public class ${name}: Module {`);
    expectInterface(source, [
      ...SHARED,
      "sync",
      "refreshOriginalPurchase",
      "excludeFromBackup",
    ]);
  });

  test("is linked on Android", () => {
    const parts =
      bridgeOn("android").projects[0].modules[0].classifier.split(".");
    const source = read(BRIDGE, `android/src/main/java/${parts.join("/")}.kt`);
    expect(source).toContain(`class ${parts.pop()} : Module() {`);
    expect(source).toContain(`package ${parts.join(".")}\n`);
    expectInterface(source, SHARED);
  });
});
