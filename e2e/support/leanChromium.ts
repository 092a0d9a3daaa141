import { launchOptions } from './chromium';

/** Each new context would start two renderers for these: the address bar's popup, and a spare. */
const UNUSED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];

/** Chromium reads only the last `--disable-features`, so Playwright's own are named again. */
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** For tests, whose pages live for seconds. Benchmarks take Chromium as users have it. */
export const leanLaunchOptions = {
  ...launchOptions,
  args: [
    ...launchOptions.args,
    `--disable-features=${[...UNUSED_FEATURES, ...OFF_IN_PLAYWRIGHT].join()}`,
    // The top tiers of V8's compilers take longer than they save in so short a life.
    '--js-flags=--liftoff-only --no-opt --single-threaded-gc',
  ],
};
