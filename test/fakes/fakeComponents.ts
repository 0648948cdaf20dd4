import type { PlatformComponents } from '@/adapters';

/** Loaded on first use, so that `FakeDevice` also runs under plain Node, without React Native. */
export const FAKE_COMPONENTS: PlatformComponents = {
  get MapRenderer() {
    return require('./FakeMapRenderer').FakeMapRenderer;
  },
  get PhotoPager() {
    return require('./FakePhotoComponents').FakePhotoPager;
  },
  get PhotoViewer() {
    return require('./FakePhotoComponents').FakePhotoViewer;
  },
  get DatePicker() {
    return require('./FakeDatePicker').FakeDatePicker;
  },
};
