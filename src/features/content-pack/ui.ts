export { ContentPackBanner } from './components/ContentPackBanner';
export { ContentPackSection } from './components/ContentPackSection';
export { DownloadPrompt } from './components/DownloadPrompt';
export { DownloadWakeLock } from './components/DownloadWakeLock';
export { PackPhoto, SpeciesPhoto } from './components/PackPhoto';
export { SpeciesStrip } from './components/SpeciesStrip';
export { useCatalog } from './hooks/useCatalog';
export { useCurrentMonth } from './hooks/useCurrentMonth';
export { useMediaUri } from './hooks/useMediaUri';
