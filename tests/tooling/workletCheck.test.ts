import path from 'node:path';

import ts from 'typescript';

import { findWorkletViolations } from '../../scripts/worklets/findWorkletViolations';
import { readCompilerOptions } from '../../scripts/worklets/readCompilerOptions';

const HELPERS = `
  export function runPlain(value = 0) { return value; }
  export function runMarked(value = 0) { 'worklet'; return value; }`;

const IMPORTS = `
  import { useCallback, useMemo, useState } from 'react';
  import { PixelRatio } from 'react-native';
  import { Gesture } from 'react-native-gesture-handler';
  import {
    clamp, useAnimatedProps, useAnimatedReaction, useAnimatedScrollHandler, useAnimatedStyle,
    useDerivedValue, useSharedValue, withTiming,
  } from 'react-native-reanimated';
  import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
  import { runMarked, runPlain } from './helpers';`;

const NOT_A_WORKLET = 'is not a worklet';

/** Title: [code, the expression that is reported, part of the message]. */
const INVALID_FIXTURES = {
  'a plain call in a worklet': [`function runWorklet() { 'worklet'; runPlain(); }`, 'runPlain'],
  'a plain call in a gesture callback': ['Gesture.Pan().onChange(() => runPlain());', 'runPlain'],
  'a plain call in an animated style': [
    'useAnimatedStyle(() => ({ top: runPlain() }));',
    'runPlain',
  ],
  'a plain call in animated props': ['useAnimatedProps(() => ({ x: runPlain() }));', 'runPlain'],
  'a plain call in a derived value': ['useDerivedValue(() => runPlain());', 'runPlain'],
  'a plain call in a reaction': ['useAnimatedReaction(() => 1, () => runPlain());', 'runPlain'],
  'a plain call in a scroll handler': [
    'useAnimatedScrollHandler({ onScroll() { runPlain(); } });',
    'runPlain',
  ],
  'a plain call in an animation callback': ['withTiming(1, {}, () => runPlain());', 'runPlain'],
  'an imported plain function passed to scheduleOnUI': ['scheduleOnUI(runPlain);', 'runPlain'],
  'a plain function passed to a built-in': ['scheduleOnUI(() => [1].map(runPlain));', 'runPlain'],
  'a call to another library': ['scheduleOnUI(() => PixelRatio.get());', 'PixelRatio.get'],
  'a call to a state setter': [
    'const [, setValue] = useState(0); scheduleOnUI(() => setValue(1));',
    'setValue',
  ],
  'an unmarked useCallback function': [
    'const run = useCallback(() => 1, []); useDerivedValue(run);',
    'run',
  ],
  'an unmarked callback outside a Gesture chain': [
    'const pan = Gesture.Pan(); pan.onEnd(() => {});',
    '() => {}',
  ],
  'a plain function that arrives as an argument': [
    'function useValue(getValue: () => number) { useDerivedValue(getValue); } useValue(() => 1);',
    'getValue',
  ],
  'a plain function that arrives as a prop': [
    `function Item({ onMove }: { onMove: () => void }) { scheduleOnUI(() => onMove()); return null; }
     <Item onMove={plain} />;`,
    'onMove',
  ],
  'a plain function that arrives through an interface': [
    `interface Camera { stop: () => void }
     const camera = useMemo((): Camera => ({ stop: runPlain }), []);
     scheduleOnUI(() => camera.stop());`,
    'camera.stop',
  ],
  'an inline function passed to scheduleOnRN': [
    'scheduleOnUI(() => scheduleOnRN(() => 1));',
    '() => 1',
    'must be defined outside the worklet',
  ],
  'a constant declared after the worklet': [
    `function runWorklet() { 'worklet'; return LIMIT; } const LIMIT = 1;`,
    'LIMIT',
    'is declared after the worklet',
  ],
  'a worklet declared after its caller': [
    `function runWorklet() { 'worklet'; runOther(); } function runOther() { 'worklet'; }`,
    'runOther',
    'is declared after the worklet',
  ],
  'a shared value declared after a memoized gesture': [
    `function useTap() {
       useMemo(() => Gesture.Tap().onEnd(() => count.set(1)), []);
       const count = useSharedValue(0);
     }`,
    'count',
    'is declared after the worklet',
  ],
  'a parameter default that reads an outer constant': [
    `const LIMIT = 1; function runWorklet(limit = LIMIT) { 'worklet'; return limit; }`,
    'LIMIT',
    'parameter default',
  ],
};

const VALID_FIXTURES = {
  'a worklet from another file': 'Gesture.Pan().onChange(() => runMarked());',
  'built-ins and Reanimated functions':
    'const x = useSharedValue(0); useDerivedValue(() => clamp(Math.abs(x.get()), 0, 1).toFixed());',
  'a plain function passed to scheduleOnRN': 'scheduleOnUI(() => scheduleOnRN(runPlain, 1));',
  'a function defined inside the worklet':
    'scheduleOnUI(() => { const getOne = () => 1; getOne(); });',
  'a callback named in the same file': 'const getValue = () => 1; useDerivedValue(getValue);',
  'a marked useCallback function': `useDerivedValue(useCallback(() => { 'worklet'; }, []));`,
  'a worklet that arrives as an argument':
    'function useValue(getValue: () => number) { useDerivedValue(getValue); } useValue(runMarked);',
  'a gesture that runs on the JS thread': 'Gesture.Tap().onEnd(() => runPlain()).runOnJS(true);',
  'a module constant declared after a component':
    'function useValue() { useDerivedValue(() => LIMIT); } const LIMIT = 1;',
  'a recursive worklet': `function runWorklet(depth: number) { 'worklet'; if (depth > 0) runWorklet(depth - 1); }`,
  'a literal parameter default': `function runWorklet(limit = 1) { 'worklet'; return limit; }`,
};

function getFixturePath(title) {
  return path.join('tests', 'tooling', `${title}.tsx`);
}

/** One in-memory program holds every fixture, so that the library types load once. */
function createFixtureProgram() {
  const fixtures = [
    ...Object.entries(INVALID_FIXTURES).map(([title, [code]]) => [title, code]),
    ...Object.entries(VALID_FIXTURES),
  ];
  const sources = new Map([
    [path.resolve(getFixturePath('helpers')), HELPERS],
    ...fixtures.map(([title, code]) => [path.resolve(getFixturePath(title)), IMPORTS + code]),
  ]);
  const options = readCompilerOptions();
  const host = ts.createCompilerHost(options);
  host.fileExists = (fileName) => sources.has(fileName) || ts.sys.fileExists(fileName);
  host.readFile = (fileName) => sources.get(fileName) ?? ts.sys.readFile(fileName);
  return ts.createProgram([...sources.keys()], options, host);
}

const violations = findWorkletViolations(createFixtureProgram());

function getMessages(title) {
  return violations
    .filter(({ location }) => location.startsWith(getFixturePath(title)))
    .map(({ message }) => message);
}

test.each(Object.keys(INVALID_FIXTURES))('rejects %s', (title) => {
  const [, expression, problem = NOT_A_WORKLET] = INVALID_FIXTURES[title];
  const messages = getMessages(title);
  expect(messages).toEqual([expect.stringContaining(`"${expression}"`)]);
  expect(messages[0]).toContain(problem);
});

test.each(Object.keys(VALID_FIXTURES))('accepts %s', (title) => {
  expect(getMessages(title)).toEqual([]);
});
