import js from '@eslint/js'
import vitest from '@vitest/eslint-plugin'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import playwright from 'eslint-plugin-playwright'
import react from 'eslint-plugin-react'
import hooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'
import { importDirections } from './scripts/importDirections.js'

const nodeCode = ['{domain,server,dev/server,testing,bench,scripts}/**/*.ts']
const testCode = ['**/*.test.{ts,tsx}', '{src,server/src}/test/**', 'e2e/**']

export default defineConfig(
    globalIgnores([
        '**/{dist,.expo,test-results}',
        '{,dev/}{android,ios}',
        '**/expo-env.d.ts',
    ]),
    js.configs.recommended,
    sonarjs.configs.recommended,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [ts.configs.strictTypeChecked],
        languageOptions: {
            parserOptions: {
                project: 'tsconfig.json',
                tsconfigRootDir: import.meta.dirname,
            },
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            // typescript-eslint reports both of these already.
            'sonarjs/deprecation': 'off',
            'sonarjs/no-unused-vars': 'off',
            // Return types are declared, so a union is always a stated choice.
            'sonarjs/function-return-type': 'off',
        },
    },
    {
        files: nodeCode,
        languageOptions: { parserOptions: { project: 'tsconfig.node.json' } },
    },
    {
        files: ['{src,dev/app}/**/*.{ts,tsx}'],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            hooks.configs.flat.recommended,
        ],
        settings: { react: { version: 'detect' } },
        rules: { 'react/prop-types': 'off' },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: testCode,
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: [
                        'CatchClause[param=null]',
                        'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
                        'CallExpression[callee.property.name="then"] > :function[params.length=0]:nth-child(2)',
                    ].join(),
                    message: 'Handle the error, or pass it to the error log.',
                },
            ],
        },
    },
    importDirections.map((direction) => ({ ...direction, ignores: testCode })),
    {
        files: [...testCode, '*.mts'].map((pattern) => [
            pattern,
            '**/*.{ts,tsx,mts}',
        ]),
        extends: [ts.configs.strict, ts.configs.disableTypeChecked],
        rules: {
            '@typescript-eslint/explicit-function-return-type': 'off',
            '@typescript-eslint/no-non-null-assertion': 'off',
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
                    message: 'Await it, or the property cannot fail its test.',
                },
            ],
        },
    },
    {
        files: ['{domain,server,dev/server,testing,scripts}/**/*.test.ts'],
        extends: [vitest.configs.recommended],
        settings: { vitest: { vitestImports: [/\/scenario\.ts$/] } },
        rules: {
            'vitest/expect-expect': [
                'error',
                { assertFunctionNames: ['expect*'] },
            ],
        },
    },
    {
        files: ['{src,dev/app}/**/*.test.{ts,tsx}'],
        extends: [jest.configs['flat/recommended']],
    },
    {
        files: ['{src,dev/app}/**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
    },
    {
        files: ['e2e/**/*.spec.ts'],
        extends: [playwright.configs['flat/recommended']],
    },
    {
        files: ['**/*.{js,cjs,mjs}'],
        languageOptions: { globals: globals.node },
    },
    prettier,
)
