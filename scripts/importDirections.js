const ban = (regex, message) => ({ regex, message })

const dev = ban(
    '(^|/)(dev|testing|e2e|bench|test)/',
    'The product never imports development code.',
)
const server = ban(
    '^@wardline/server|(^|/)server/src/',
    'The app reaches the server over its API.',
)
const routes = ban(
    '^\\.{1,2}/(.*/)?app/',
    'Routes import screens, never the reverse.',
)
const screens = ban(
    '/screens/',
    'Screens import this layer, never the reverse.',
)
const views = ban(
    '/(components|context)/',
    'This layer runs with no screen mounted.',
)
const react = ban('^react$', 'Services and stores run with no React tree.')
const services = ban(
    '/(services|stores)/',
    'Services import devices, never the reverse.',
)
const app = ban(
    '^(react|expo)|^(\\.\\./){2,}src/',
    'The server never imports the app.',
)
const otherQueries = ban(
    '^\\.\\./.*([qQ]ueries)',
    "Call the other concept's operations, not its queries.",
)
const ownQueries = ban(
    '[qQ]ueries',
    'Routes and deadlines go through operations.',
)
const callers = ban(
    '([rR]outes|[dD]eadlines)\\.ts$',
    'Routes and deadlines call operations, never the reverse.',
)

const rule = (files, ...patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
})

/** Later entries replace earlier ones for the files they match. */
export const importDirections = [
    rule(
        ['domain/**/*.ts'],
        dev,
        ban(
            '^(?!\\.|zod$|dequal/|libphonenumber-js$|date-fns|@date-fns/)|^(\\.\\./){3}',
            'The domain imports only libraries that run anywhere.',
        ),
    ),
    rule(
        ['dev/**/*.{ts,tsx}'],
        ban(
            '(^|/)(testing|e2e|bench|test)/',
            'Test rigs import dev/, never the reverse.',
        ),
    ),
    rule(['index*.ts', 'src/**/*.{ts,tsx}'], dev, server),
    rule(['src/screens/**/*.{ts,tsx}'], dev, server, routes),
    rule(
        ['src/{components,context,theme,i18n}/**/*.{ts,tsx}'],
        dev,
        server,
        routes,
        screens,
    ),
    rule(
        ['src/{services,stores}/**/*.ts'],
        dev,
        server,
        routes,
        screens,
        views,
        react,
    ),
    rule(
        ['src/device/**/*.{ts,tsx}'],
        dev,
        server,
        routes,
        screens,
        views,
        services,
    ),
    rule(['server/**/*.ts'], dev, app),
    rule(['server/src/*/**/*.ts'], dev, app, otherQueries, callers),
    rule(
        ['server/src/*/**/*{routes,Routes,deadlines}.ts'],
        dev,
        app,
        ownQueries,
    ),
]
