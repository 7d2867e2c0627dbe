const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn(), writeDocuments: jest.fn() };

/** The part of `react-native` that the documents picker uses, so that its own JavaScript runs. */
export const reactNative = {
  Platform: { OS: 'ios', select: (options: { ios: unknown }) => options.ios },
  TurboModuleRegistry: { getEnforcing: () => nativeModule },
};
