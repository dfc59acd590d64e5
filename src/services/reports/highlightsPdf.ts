import { html, type Html } from '@wardline/domain/text/html'
import type { Highlight } from './highlights'
import { getToneStyle, renderUserText } from './pdfTemplate'

// Outlines on a 24-unit square. A printed document cannot reach the app's icon font.
const ICON_PATHS: Record<Highlight['icon'], string> = {
    emergency:
        'M7 18v-5a5 5 0 0 1 10 0v5zM4 21h16M12 2v2M4 6l1.5 1.5M20 6l-1.5 1.5',
    intrusion: 'M3 21h18M6 21V5l8-2v18M14 5h4v16M11 12v1',
    damage: 'M4 4h16v16H4zM13 4l-3 6 5 3-4 7',
    safety_hazard: 'M12 3l10 17H2zM12 10v4M12 17v0',
    maintenance: 'M17 3a6 6 0 0 0-7 8l-7 7 3 3 7-7a6 6 0 0 0 8-7l-4 3-3-3z',
    other: 'M4 4h16v12H10l-6 5zM9 10h6',
    round: 'M12 3a9 9 0 0 0 0 18 9 9 0 0 0 0-18M12 7v5l3 3',
    quiet: 'M4 13l5 5L20 7',
}

export function renderHighlights(highlights: readonly Highlight[]): Html {
    const items = highlights.map(
        ({ icon, tone, title, detail, quote, badge }) => {
            const style = getToneStyle(tone)
            const chip =
                badge && html`<b class="badge" style="${style}">${badge}</b>`
            return html`<li>
                <svg viewBox="-10 -10 44 44" style="${style}">
                    <path d="${ICON_PATHS[icon]}" />
                </svg>
                <div>
                    <b>${title}</b>
                    <small>${detail}</small>${quote && renderUserText(quote)}
                </div>
                ${chip}
            </li>`
        },
    )
    return html`<ul class="highlights">
        ${items}
    </ul>`
}
