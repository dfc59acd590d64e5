export interface DateFieldProps {
    readonly label: string
    /** `YYYY-MM-DD`. */
    readonly value: string
    /** Called only with a whole, valid value. */
    readonly onChange: (value: string) => void
    readonly error?: string
}

export interface TimeFieldProps extends DateFieldProps {
    /** `HH:mm`, or empty. */
    readonly value: string
    /** Tells whether the field was left holding text that is not a time, which only a browser allows. */
    readonly onInvalidChange?: (isInvalid: boolean) => void
}
