import { readFileSync } from 'node:fs';
import { Component } from 'react';
import { Platform, View } from 'react-native';

const PASSWORD_ERROR = 4;
let starting;

async function startPdfium() {
  // Loaded by Node itself: Jest would resolve the package for React Native.
  const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
  const wasmBinary = readFileSync(nodeRequire.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const engine = await nodeRequire('@embedpdf/pdfium').init({ wasmBinary });
  engine.PDFiumExt_Init();
  return engine;
}

async function countPages(path, password) {
  const bytes = readFileSync(path);
  const engine = await (starting ??= startPdfium());
  const address = engine.pdfium.wasmExports.malloc(bytes.length);
  engine.pdfium.HEAPU8.set(bytes, address);
  const document = engine.FPDF_LoadMemDocument(address, bytes.length, password);
  const isLocked = !document && engine.FPDF_GetLastError() === PASSWORD_ERROR;
  const pageCount = document && engine.FPDF_GetPageCount(document);
  if (document) engine.FPDF_CloseDocument(document);
  engine.pdfium.wasmExports.free(address);
  if (!document) throw new Error(isLocked ? 'Password required or incorrect password.' : 'Load pdf failed.');
  return pageCount;
}

const NATIVE_PROPS = ['path', 'page', 'scale', 'password', 'minScale', 'maxScale', 'fitPolicy', 'spacing'];

/** The open view, for a test to read and to act on as a finger would. */
export const pdfView = { current: null };

export default class NativePdfView extends Component {
  page = this.props.page;
  pageCount = 0;
  loads = 0;

  send(message) {
    if (pdfView.current === this) this.props.onChange({ nativeEvent: { message } });
  }

  scrollTo(page) {
    if (page === this.page || page > this.pageCount) return;
    this.page = page;
    this.send(`pageChanged|${page}|${this.pageCount}`);
  }

  async load() {
    this.loads++;
    try {
      this.pageCount = await countPages(this.props.path, this.props.password);
    } catch (error) {
      return this.send(`error|${error.message}`);
    }
    this.page = Math.min(this.page, this.pageCount);
    this.send(`loadComplete|${this.pageCount}|612|792|[]`);
    this.send(`pageChanged|${this.page}|${this.pageCount}`);
  }

  componentDidMount() {
    pdfView.current = this;
    this.load();
  }

  // Both platforms reload when any native prop changes, and iOS also returns to the `page` prop.
  componentDidUpdate(previous) {
    if (NATIVE_PROPS.every((name) => previous[name] === this.props[name])) return;
    if (Platform.OS === 'ios' || previous.page !== this.props.page) this.page = this.props.page;
    this.load();
  }

  componentWillUnmount() {
    if (pdfView.current === this) pdfView.current = null;
  }

  /** How the library sets the page without the new architecture, which Jest lacks. */
  setNativeProps({ page }) {
    this.scrollTo(page);
  }

  render() {
    return <View testID="native-pdf" />;
  }
}

// React Native's Babel preset refuses an export of this name.
exports.Commands = { setNativePage: (view, page) => view.scrollTo(page) };
