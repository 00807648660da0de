import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

/** The libraries' own web files come first. */
const EXTENSIONS = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];

/** Without this transform, Reanimated's animations stay still and report no error. */
const worklets: Plugin = {
  name: "worklets",
  transform: {
    filter: {
      id: /(?<!node_modules.*)[\\/]src[\\/].*\.tsx$|react-native-sortables.*\.js$/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx", "typescript"] },
        plugins: ["react-native-worklets/plugin"],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: "../node_modules/.vite",
  base: "./",
  plugins: [react(), worklets],
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [worklets],
    },
  },
  server: { host: "127.0.0.1" },
  preview: { host: "127.0.0.1" },
  build: {
    outDir: "../build/preview",
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
