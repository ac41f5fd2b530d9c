import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

const GPX_MEDIA_TYPES = ['application/gpx+xml', 'application/gpx', 'application/x-gpx+xml'];
const GRIB_MEDIA_TYPES = [
  'application/grib',
  'application/x-grib',
  'application/x-grib2',
  'application/wmo-grib',
];
/** Android knows neither format, and an attachment's address often lacks the file's name. */
const GENERIC_MEDIA_TYPES = [
  'application/octet-stream',
  'application/xml',
  'text/xml',
  'application/gzip',
  'application/x-gzip',
  'application/x-bzip2',
];

export const FILE_INTENT_FILTER = {
  action: 'VIEW',
  category: 'DEFAULT',
  data: [...GPX_MEDIA_TYPES, ...GRIB_MEDIA_TYPES, ...GENERIC_MEDIA_TYPES].map((mimeType) => ({
    scheme: 'content',
    mimeType,
  })),
};

const IMPORTED_TYPES = [
  {
    UTTypeIdentifier: 'com.topografix.gpx',
    UTTypeDescription: 'GPX',
    UTTypeConformsTo: ['public.xml'],
    UTTypeTagSpecification: {
      'public.filename-extension': ['gpx'],
      'public.mime-type': GPX_MEDIA_TYPES,
    },
  },
  {
    UTTypeIdentifier: 'int.wmo.grib',
    UTTypeDescription: 'GRIB',
    UTTypeConformsTo: ['public.data'],
    UTTypeTagSpecification: {
      'public.filename-extension': ['grb', 'grb2', 'grib', 'grib2'],
      'public.mime-type': GRIB_MEDIA_TYPES,
    },
  },
];

export const DOCUMENT_INFO = {
  UTImportedTypeDeclarations: IMPORTED_TYPES,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPX, GRIB',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      // GRIB has no agreed identifier, so another app's may own the extension. It also comes packed.
      LSItemContentTypes: [...IMPORTED_TYPES.map((type) => type.UTTypeIdentifier), 'public.data'],
    },
  ],
  // iOS then hands over a copy, which needs no further right to read.
  LSSupportsOpeningDocumentsInPlace: false,
};

const ACTIVITY_CHANGES = [
  {
    // Android repeats the first intent when it restores the app, which would import the file again.
    tag: 'alidade-repeated-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromHistory) intent.data = null`,
  },
  {
    // React Native drops an intent that comes while it starts. Kept, it becomes the initial URL.
    tag: 'alidade-early-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Has Android deliver each opened file once, whatever state the app is in. */
export function withFileIntents(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (activity) => {
    activity.modResults.contents = ACTIVITY_CHANGES.reduce(
      (src, change) => CodeGenerator.mergeContents({ ...change, src, comment: '//' }).contents,
      activity.modResults.contents,
    );
    return activity;
  });
}
