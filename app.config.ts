import type { ExpoConfig } from 'expo/config'

export default function describeApp(): ExpoConfig {
    return {
        name: 'Wardline',
        slug: 'wardline',
        scheme: 'wardline',
        version: '1.0.0',
        platforms: ['ios', 'android', 'web'],
        userInterfaceStyle: 'automatic',
        experiments: { reactCompiler: true },
        web: { bundler: 'metro', output: 'single' },
        plugins: ['expo-router'],
        extra: {
            serverUrl: process.env.WARDLINE_SERVER_URL,
            salesUrl:
                process.env.WARDLINE_SALES_URL ??
                'https://wardline.example/sales',
            maps: {
                android: false,
                ios: false,
                webKey: process.env.GOOGLE_MAPS_WEB_KEY,
            },
        },
    }
}
