import { expect, test } from 'vitest'
import { parseCommand } from './commandLine.ts'

test.each([
    [
        ['delete', 'Faro'],
        'The command must be create, invite, list, suspend, resume or release.',
    ],
    [['suspend'], 'NAME: This is required.'],
    [
        ['suspend', 'Faro', 'Seguridad'],
        '"Seguridad" was not expected. Put quotes',
    ],
    [['resume', 'Faro', '--yes'], 'This command takes no --yes.'],
    [
        [
            'create',
            'Faro',
            '--emergency-number',
            '112',
            '--admin-email',
            'ines',
        ],
        '--admin-name: This is required. --admin-email: Enter an e-mail address',
    ],
])('%j is refused with its cause', (words, cause) => {
    expect(() => parseCommand(words)).toThrow(cause)
})

test('no command, or --help, asks for the usage', () => {
    expect([parseCommand([]), parseCommand(['create', '--help'])]).toEqual([
        null,
        null,
    ])
})
