import type { Page } from '@playwright/test'
import type { Fixtures } from './test.ts'

/** Called with the page once a screen or state is fully shown. It may resize the page, and puts it back. */
export type Inspect = (page: Page, name: string) => Promise<void>

/** Walks through every screen and state of one part of the app. The screenshots and the accessibility test both run it. */
export type Tour = (fixtures: Fixtures, inspect: Inspect) => Promise<void>
