declare module '*.wav' {
    /** What expo-asset and expo-audio take as a bundled file. */
    const asset: number
    export default asset
}
