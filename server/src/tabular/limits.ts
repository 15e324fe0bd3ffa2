export * from '../lib/formatNumbers.ts';
