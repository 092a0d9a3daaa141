import en from '@vireo/prediction/packs/en.pack';

/** Every pack, by language. Metro bundles only the files that are named in an import. */
export const packAssets: Readonly<Record<string, number>> = { en };
