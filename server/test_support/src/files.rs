//! Generated input files.

use image::{ExtendedColorType, ImageEncoder, Rgb, RgbImage, codecs::jpeg::JpegEncoder};

/// A big-endian TIFF block with orientation 6 (rotate 90° clockwise) and a GPS directory.
#[rustfmt::skip]
const ROTATED_GPS_EXIF: &[u8] = &[
    b'M', b'M', 0, 42, 0, 0, 0, 8,
    0, 2,
    0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0,     // Orientation
    0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38,    // GPSInfo offset
    0, 0, 0, 0,
    0, 1,
    0x00, 0x01, 0, 2, 0, 0, 0, 2, b'S', 0, 0, 0,  // GPSLatitudeRef
    0, 0, 0, 0,
];

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(width, height, &[])
}

/// A JPEG as a phone held upright saves it: rotated through Exif, with GPS tags.
pub fn build_phone_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(width, height, ROTATED_GPS_EXIF)
}

/// A zigzag track, which is the worst case for line simplification.
pub fn build_zigzag_gpx(point_count: usize) -> String {
    let points: String = (0..point_count)
        .map(|index| {
            let (lat, lng) = (-33.0 - index as f64 * 1e-6, 151.0 + (index % 2) as f64 * 1e-4);
            let time = "<time>2027-01-08T00:00:00Z</time>";
            format!("<trkpt lat=\"{lat:.6}\" lon=\"{lng:.6}\">{time}</trkpt>\n")
        })
        .collect();
    format!("<gpx><trk><trkseg>{points}</trkseg></trk></gpx>")
}

fn encode_jpeg(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x ^ y) as u8]));
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    encoder.write_image(&image, width, height, ExtendedColorType::Rgb8).unwrap();
    bytes
}
