import { createHash, generateKeyPairSync, type KeyObject } from 'node:crypto'
import { once } from 'node:events'
import {
    cpSync,
    existsSync,
    globSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { REPOSITORY, startExpo } from './expo.ts'

const TIMEOUT = 180_000
const [LIVE, SPARE] = ['live', 'spare'].map((key) =>
    createHash('sha256').update(key).digest('base64'),
)
const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const INFO = 'ios/Wardline/Info.plist'
const SOCKET_POLICY = 'ios/Wardline/PinnedSocketPolicy.m'
const UNSET = Object.fromEntries(
    Object.keys(process.env)
        .filter((name) => /^(WARDLINE|GOOGLE_MAPS)_/.test(name))
        .map((name) => [name, undefined]),
)

const scratch = mkdtempSync(path.join(tmpdir(), 'wardline-prebuild-'))
afterAll(() => rmSync(scratch, { recursive: true }))

/** Writes both native projects in a copy of the app. It needs no SDK and no network. */
async function prebuild(settings: Record<string, string>) {
    const cwd = mkdtempSync(path.join(scratch, 'app-'))
    for (const part of [
        'package.json',
        'app.config.ts',
        'assets',
        'src/i18n',
        'src/plugins',
        'src/theme',
    ])
        cpSync(path.join(REPOSITORY, part), path.join(cwd, part), {
            recursive: true,
        })
    symlinkSync(
        path.join(REPOSITORY, 'node_modules'),
        path.join(cwd, 'node_modules'),
        'junction',
    )

    const expo = startExpo(['prebuild', '--no-install'], {
        cwd,
        env: { ...UNSET, CI: '1', ...settings },
        stdio: ['ignore', 'ignore', 'pipe'],
    })
    const [stderr, [exitCode]] = await Promise.all([
        text(expo.stderr!),
        once(expo, 'exit'),
    ])
    return {
        exitCode,
        stderr,
        has: (file: string) => existsSync(path.join(cwd, file)),
        /** With no space between tags, so that nesting can be matched as text. */
        read: (file: string) =>
            readFileSync(path.join(cwd, file), 'utf8').replaceAll(
                />\s+</g,
                '><',
            ),
    }
}

function permissionsIn(manifests: string) {
    const tags = manifests.match(/<uses-permission[^>]+>/g)!
    const nameIn = (tag: string) => /permission\.(\w+)"/.exec(tag)![1]!
    const removed = tags
        .filter((tag) => tag.includes('tools:node="remove"'))
        .map(nameIn)
    return new Set(tags.map(nameIn)).difference(new Set(removed))
}

/** The key as iOS hands it over: PKCS #1 for RSA, and the bare point for a curve. */
function bareKey(key: KeyObject) {
    if (key.asymmetricKeyType === 'rsa')
        return key.export({ type: 'pkcs1', format: 'der' })
    const { x, y } = key.export({ format: 'jwk' })
    return Buffer.concat([
        Buffer.of(4),
        Buffer.from(x!, 'base64url'),
        Buffer.from(y!, 'base64url'),
    ])
}

describe('a release', () => {
    let release: Awaited<ReturnType<typeof prebuild>>

    beforeAll(async () => {
        release = await prebuild({
            WARDLINE_SERVER_URL: 'https://desk.example.com',
            WARDLINE_PINS: `${LIVE},${SPARE}`,
            WARDLINE_SALES_URL: 'https://example.com/sales',
            GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
            GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
        })
        if (release.exitCode !== 0) throw new Error(release.stderr)
    }, TIMEOUT)

    test('holds Android to both pins, for ever, and to TLS', () => {
        expect(release.read(MANIFEST)).toContain(
            'android:networkSecurityConfig="@xml/network_security_config"',
        )
        const rules = release.read(
            'android/app/src/main/res/xml/network_security_config.xml',
        )
        expect(rules).toContain(
            '<base-config cleartextTrafficPermitted="false" />',
        )
        expect(rules).toContain(
            `>desk.example.com</domain><pin-set><pin digest="SHA-256">${LIVE}</pin><pin digest="SHA-256">${SPARE}</pin></pin-set>`,
        )
    })

    test("holds iOS to both pins, and compiles the socket's policy", () => {
        const identities = [LIVE, SPARE].map(
            (pin) =>
                `<dict><key>SPKI-SHA256-BASE64</key><string>${pin}</string></dict>`,
        )
        expect(release.read(INFO)).toContain(
            `<key>NSAllowsArbitraryLoads</key><false/><key>NSPinnedDomains</key><dict><key>desk.example.com</key><dict><key>NSPinnedLeafIdentities</key><array>${identities.join('')}</array>`,
        )
        expect(release.read(INFO)).not.toContain('NSAllowsLocalNetworking')
        expect(
            release.read('ios/Wardline.xcodeproj/project.pbxproj'),
        ).toContain('PinnedSocketPolicy.m in Sources */,')
        // An upgrade that dropped this hook would leave the socket unpinned.
        expect(
            readFileSync(
                path.join(
                    REPOSITORY,
                    'node_modules/react-native/React/CoreModules/RCTWebSocketModule.mm',
                ),
                'utf8',
            ),
        ).toContain('webSocket = srWebSocketProvider(request)')
    })

    test.each([
        ['P-256', () => generateKeyPairSync('ec', { namedCurve: 'P-256' })],
        ['P-384', () => generateKeyPairSync('ec', { namedCurve: 'P-384' })],
        ['RSA 2048', () => generateKeyPairSync('rsa', { modulusLength: 2048 })],
        ['RSA 3072', () => generateKeyPairSync('rsa', { modulusLength: 3072 })],
        ['RSA 4096', () => generateKeyPairSync('rsa', { modulusLength: 4096 })],
    ])(
        "the socket's policy has the header that rebuilds what is pinned of a %s key",
        (_, generate) => {
            const { publicKey } = generate()
            const bare = bareKey(publicKey)
            const [, header] = new RegExp(
                `case ${bare.length}: return @"([^"]+)"`,
            ).exec(release.read(SOCKET_POLICY))!
            expect(
                Buffer.concat([Buffer.from(header!, 'base64'), bare]),
            ).toEqual(publicKey.export({ type: 'spki', format: 'der' }))
        },
    )

    test('asks Android only for what the app uses, its libraries included, and makes no backup', () => {
        const libraries = globSync(
            ['node_modules/{,@*/}*/android/src/main/AndroidManifest.xml'],
            { cwd: REPOSITORY },
        ).map((file) => readFileSync(path.join(REPOSITORY, file), 'utf8'))
        expect(
            permissionsIn([release.read(MANIFEST), ...libraries].join()),
        ).toEqual(
            new Set([
                'ACCESS_BACKGROUND_LOCATION',
                'ACCESS_COARSE_LOCATION',
                'ACCESS_FINE_LOCATION',
                'ACCESS_NETWORK_STATE',
                'CAMERA',
                'FOREGROUND_SERVICE',
                'FOREGROUND_SERVICE_LOCATION',
                'INTERNET',
                'MODIFY_AUDIO_SETTINGS',
                'NFC',
                'POST_NOTIFICATIONS',
                'RECEIVE_BOOT_COMPLETED',
                'SCHEDULE_EXACT_ALARM',
                'VIBRATE',
            ]),
        )
        expect(release.read(MANIFEST)).toContain('android:allowBackup="false"')
        expect(release.read(MANIFEST)).toContain(
            'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
        )
        expect(release.read('android/gradle.properties')).toContain(
            'AsyncStorage_db_size_in_MB=200',
        )
    })

    test('asks iOS only for what the app uses, in English and Spanish', () => {
        const spanish = release.read(
            'ios/Wardline/Supporting/es.lproj/InfoPlist.strings',
        )
        for (const texts of [release.read(INFO), spanish]) {
            expect(new Set(texts.match(/\bN\w+UsageDescription/g))).toEqual(
                new Set([
                    'NFCReaderUsageDescription',
                    'NSCameraUsageDescription',
                    'NSLocationAlwaysAndWhenInUseUsageDescription',
                    'NSLocationWhenInUseUsageDescription',
                ]),
            )
            expect(texts).not.toContain('Allow $(PRODUCT_NAME)')
        }
        expect(spanish).toContain('usa la cámara')
        expect(release.read(INFO)).toContain(
            '<key>UIBackgroundModes</key><array><string>location</string></array>',
        )
    })

    test("is entitled to tags and to the server's passkeys, and to nothing else", () => {
        expect(release.read('ios/Wardline/Wardline.entitlements')).toContain(
            '<dict><key>com.apple.developer.associated-domains</key><array><string>webcredentials:desk.example.com</string></array>' +
                '<key>com.apple.developer.nfc.readersession.formats</key><array><string>TAG</string></array></dict>',
        )
    })

    test('has the sounds of its own notifications, and nothing for push', () => {
        expect(
            release.read('ios/Wardline/Wardline.entitlements'),
        ).not.toContain('aps-environment')
        expect(release.read(INFO)).not.toContain('remote-notification')
        expect(release.has('android/app/google-services.json')).toBe(false)
        expect(release.read(MANIFEST)).toContain(
            'c2dm.permission.RECEIVE" tools:node="remove"',
        )
        for (const sound of ['alarm_long.wav', 'chime.wav', 'silence.wav']) {
            expect(release.has(`android/app/src/main/res/raw/${sound}`)).toBe(
                true,
            )
            expect(
                release.read('ios/Wardline.xcodeproj/project.pbxproj'),
            ).toContain(`${sound} in Resources */,`)
        }
    })

    test('lets an iPhone see Type 4 tags', () => {
        expect(release.read(INFO)).toContain(
            'iso7816.select-identifiers</key><array><string>D2760000850101</string></array>',
        )
    })

    test('carries its id, the icon font and each map key', () => {
        expect(release.read('android/app/build.gradle')).toMatch(
            /applicationId\W+com\.wardline\.patrol['"]/,
        )
        expect(release.read(INFO)).toContain(
            '<string>MaterialDesignIcons.ttf</string>',
        )
        expect(release.read(MANIFEST)).toContain(
            '"com.google.android.geo.API_KEY" android:value="android-maps-key"',
        )
        expect(release.read('ios/Wardline/AppDelegate.swift')).toContain(
            'provideAPIKey("ios-maps-key")',
        )
    })
})

test(
    'a native build with no settings is refused, and told what it needs',
    { timeout: TIMEOUT },
    async () => {
        const { exitCode, stderr } = await prebuild({})
        expect(exitCode).toBe(1)
        expect(stderr).toContain(
            'A release needs an https address there and two pins in WARDLINE_PINS',
        )
    },
)

test(
    'a release with one pin is refused before any unpinned project is written',
    { timeout: TIMEOUT },
    async () => {
        const { exitCode, stderr, has } = await prebuild({
            WARDLINE_SERVER_URL: 'https://desk.example.com',
            WARDLINE_PINS: LIVE!,
        })
        expect(exitCode).toBe(1)
        expect(stderr).toContain('A release needs two different pins')
        expect([has('android'), has('ios')]).toEqual([false, false])
    },
)

test(
    'a development build is unpinned, under an id of its own',
    { timeout: TIMEOUT },
    async () => {
        const { read, has } = await prebuild({
            WARDLINE_BUILD: 'development',
            WARDLINE_SERVER_URL: 'http://localhost:3000',
        })
        expect(read('android/app/build.gradle')).toContain(
            'com.wardline.patrol.dev',
        )
        expect(read(MANIFEST)).not.toContain('networkSecurityConfig')
        expect(read(INFO)).toContain(
            '<key>NSAllowsLocalNetworking</key><true/>',
        )
        expect(has(SOCKET_POLICY)).toBe(false)
    },
)
