/** Why an emergency was raised for a patroller, worded once for the desk and for mail. */
export const CAUSE_SENTENCES = {
    en: {
        operator: '{{operator}} raised this emergency for {{name}}.',
        inactivity:
            '{{name}} gave no sign of life for {{minutes}} min, and did not answer “Are you OK?”.',
        desk: '{{operator}} asked “Are you OK?”, and {{name}} did not answer.',
        timer: '{{name}} set a safety timer of {{minutes}} min, and it ran out with no answer.',
    },
    es: {
        operator: '{{operator}} ha declarado esta emergencia para {{name}}.',
        inactivity:
            '{{name}} no dio señales de vida en {{minutes}} min y no respondió a «¿Estás bien?».',
        desk: '{{operator}} preguntó «¿Estás bien?» y {{name}} no respondió.',
        timer: '{{name}} puso un temporizador de seguridad de {{minutes}} min, que se agotó sin respuesta.',
    },
} as const
