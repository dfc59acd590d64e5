import type { TestLogin } from './devServer'

/** With no opener, the tab starts with an empty sessionStorage: its own sign-in and its own simulated phone. */
export function openInNewTab({ email }: TestLogin): void {
    window.open(`/#as=${encodeURIComponent(email)}`, '_blank', 'noopener')
}

/** Whom this tab was opened for. It is taken off the address before the router reads that. */
export function takeRequestedLogin(): string | null {
    const email = new URLSearchParams(location.hash.slice(1)).get('as')
    if (email) history.replaceState(null, '', location.pathname)
    return email
}
