import { spanish } from './locales/es'

function listTexts(node: object | string): string[] {
    return typeof node === 'string'
        ? [node]
        : Object.values(node).flatMap(listTexts)
}

test.each([
    ['teléfono', /móvil/i],
    ['en vivo', /en directo/i],
    ['enviar', /sincroniz/i],
    ['Hecho', /^Listo$/],
    // "La central" is the service. One operator's screen is a "puesto".
    ['puesto', /centrales|(esta|ninguna|otra|\}\}) central/i],
    // "Abrir" is what every screen says for viewing something.
    [
        'declarar una emergencia',
        /(abrir|abre|abrió|abierto) (una |esta )?emergencia|abierta por/i,
    ],
])('Spanish says “%s”, and has no second word for it', (_, others) => {
    expect(listTexts(spanish).filter((text) => others.test(text))).toEqual([])
})
