import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

/** Libraries ship their browser builds as `.web.*` files. The app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const GLOBALS = {global: 'globalThis', __DEV__: 'true', 'process.env': '{}'};

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet|@shopify\/react-native-skia)\//;

function createWorkletsPlugin(
  shouldTransform: (path: string) => boolean,
): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, path) {
      if (
        !/\.[jt]sx?$/.test(path) ||
        !shouldTransform(path) ||
        !/worklet|reanimated|Gesture/.test(source)
      ) {
        return null;
      }
      const result = await transformAsync(source, {
        filename: path,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: path.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code;
    },
  };
}

export default defineConfig({
  root: 'dev/preview',
  publicDir: '../sample-artworks',
  define: GLOBALS,
  plugins: [createWorkletsPlugin(path => !path.includes('node_modules'))],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      // Skia requires this only for Metro's numeric assets, which the preview never has.
      external: ['react-native/Libraries/Image/AssetRegistry'],
      moduleTypes: {'.js': 'jsx'},
      plugins: [
        createWorkletsPlugin(path => LIBRARIES_WITH_WORKLETS.test(path)),
      ],
      resolve: {extensions: EXTENSIONS},
      transform: {define: GLOBALS},
    },
  },
  server: {port: 5173, strictPort: true},
});
