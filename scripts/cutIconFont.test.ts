import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { cutIconFont, ICON_FONT } from './cutIconFont.ts'

test("the browser's icon font holds the icons that the app names (npm run assets writes it anew)", async () => {
    expect(readFileSync(ICON_FONT).equals(await cutIconFont())).toBe(true)
})
