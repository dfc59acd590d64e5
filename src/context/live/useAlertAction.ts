import { useState } from 'react'
import { ApiError } from '../../services/apiError'
import { useServices } from '../ServicesContext'

interface AlertAction {
    readonly run: (request: () => Promise<unknown>) => void
    readonly busy: boolean
}

/** A request made by one press. A refusal is shown in the server's words, and any other failure through `formatFailure`. */
export function useAlertAction(
    formatFailure: (reason: string) => string,
): AlertAction {
    const { toast } = useServices()
    const [busy, setBusy] = useState(false)

    function showError(error: unknown): void {
        if (!(error instanceof ApiError)) throw error
        toast(error.retryable ? formatFailure(error.message) : error.message)
    }

    return {
        busy,
        run: (request) => {
            setBusy(true)
            void request()
                .catch(showError)
                .finally(() => {
                    setBusy(false)
                })
        },
    }
}
