// Metro serves an `import()` by its path from the project root, so the target must be inside dev/.
export { nativeAdapters } from '@/adapters/nativeAdapters';
