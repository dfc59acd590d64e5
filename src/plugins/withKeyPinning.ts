import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import {
    AndroidConfig,
    type ConfigPlugin,
    IOSConfig,
    withAndroidManifest,
    withDangerousMod,
    withInfoPlist,
} from 'expo/config-plugins'
import type { BuildSettings, Pinning } from './buildSettings'

const ANDROID_RULES = 'network_security_config'
const SOCKET_POLICY = 'PinnedSocketPolicy.m'

function renderAndroidRules({ host, pins }: Pinning): string {
    const entries = pins.map((pin) => `<pin digest="SHA-256">${pin}</pin>`)
    return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config>
        <domain includeSubdomains="false">${host}</domain>
        <pin-set>
            ${entries.join('\n            ')}
        </pin-set>
    </domain-config>
</network-security-config>
`
}

/** Android applies these rules to every connection that the app makes. */
const withAndroidPins: ConfigPlugin<Pinning> = (config, pinning) => {
    const declared = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults,
        )
        application.$['android:networkSecurityConfig'] = `@xml/${ANDROID_RULES}`
        return mod
    })
    return withDangerousMod(declared, [
        'android',
        (mod) => {
            const folder = path.join(
                mod.modRequest.platformProjectRoot,
                'app/src/main/res/xml',
            )
            mkdirSync(folder, { recursive: true })
            writeFileSync(
                path.join(folder, `${ANDROID_RULES}.xml`),
                renderAndroidRules(pinning),
            )
            return mod
        },
    ])
}

const withIosPins: ConfigPlugin<Pinning> = (config, { host, pins }) => {
    const declared = withInfoPlist(config, (mod) => {
        mod.modResults.NSAppTransportSecurity = {
            NSAllowsArbitraryLoads: false,
            NSPinnedDomains: {
                [host]: {
                    NSPinnedLeafIdentities: pins.map((pin) => ({
                        'SPKI-SHA256-BASE64': pin,
                    })),
                },
            },
        }
        return mod
    })
    return IOSConfig.XcodeProjectFile.withBuildSourceFile(declared, {
        filePath: SOCKET_POLICY,
        contents: readFileSync(path.join(__dirname, SOCKET_POLICY), 'utf8'),
        overwrite: true,
    })
}

function failWithoutServer(): never {
    throw new Error(
        'A phone build needs WARDLINE_SERVER_URL. A release needs an https address there and two pins in WARDLINE_PINS. See docs/phones.md.',
    )
}

/** Holds the API, the photos and the socket to the server's keys. Only a development build goes without. */
const withKeyPinning: ConfigPlugin<BuildSettings> = (
    config,
    { serverUrl, pinning },
) => {
    // Mods run only when a native project is written, so a web build never meets this refusal.
    if (!serverUrl)
        return withInfoPlist(
            withAndroidManifest(config, failWithoutServer),
            failWithoutServer,
        )
    return pinning
        ? withIosPins(withAndroidPins(config, pinning), pinning)
        : config
}

export default withKeyPinning
