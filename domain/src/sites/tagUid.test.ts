import { expect, test } from 'vitest'
import { mayNotReadOnIphone } from './tagUid.ts'

test.each([
    ['a1:b2:c3:d4', true],
    ['04:A2:3F:1B:6C:80:91', false],
    ['E00401007E113CAD', false],
    // These are refused, which is all that needs saying.
    ['08B2C3D4', false],
    ['not a tag!', false],
])('whether to warn that an iPhone may not read %s', (typed, warns) => {
    expect(mayNotReadOnIphone(typed)).toBe(warns)
})
