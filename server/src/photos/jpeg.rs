use std::{fmt::Display, io::Cursor};

use anyhow::Context;
use image::{
    DynamicImage, ImageDecoder, RgbImage,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
    imageops::FilterType,
};
use zune_jpeg::zune_core::{bytestream::ZCursor, colorspace::ColorSpace, options::DecoderOptions};

use crate::error::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: u64 = 50_000_000;
const MAX_SIDE_PIXELS: u32 = 1600;
const THUMBNAIL_SIDE_PIXELS: u32 = 480;
const JPEG_QUALITY: u8 = 82;

pub struct EncodedPhoto {
    pub full_size: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Encodes only the pixels, which drops the GPS position and all other metadata.
pub fn reencode_jpeg(bytes: &[u8]) -> ApiResult<EncodedPhoto> {
    let mut header = JpegDecoder::new(Cursor::new(bytes)).map_err(convert_decoding_error)?;
    let (width, height) = header.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        let reason = format!("must have at most {MAX_PIXEL_COUNT} pixels, got {width}x{height}");
        return Err(ApiError::invalid_field("photo", reason, "That photo is too large"));
    }
    let orientation = header.orientation().map_err(convert_decoding_error)?;

    let mut image = shrink_image(decode_pixels(bytes, width, height)?, MAX_SIDE_PIXELS);
    image.apply_orientation(orientation);
    let full_size = encode_jpeg(&image)?;
    let thumbnail = encode_jpeg(&shrink_image(image, THUMBNAIL_SIDE_PIXELS))?;
    Ok(EncodedPhoto { full_size, thumbnail })
}

/// Uses strict mode, because `image` decodes a truncated file as half grey without an error.
fn decode_pixels(bytes: &[u8], width: u32, height: u32) -> ApiResult<DynamicImage> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(width as usize)
        .set_max_height(height as usize)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let pixels = zune_jpeg::JpegDecoder::new_with_options(ZCursor::new(bytes), options)
        .decode()
        .map_err(convert_decoding_error)?;
    let image = RgbImage::from_raw(width, height, pixels);
    Ok(image.ok_or_else(|| convert_decoding_error("unsupported colour space"))?.into())
}

fn shrink_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_side {
        return image;
    }
    image.resize(max_side, max_side, FilterType::Triangle)
}

fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY);
    image.write_with_encoder(encoder).context("cannot encode the JPEG")?;
    Ok(bytes)
}

fn convert_decoding_error(error: impl Display) -> ApiError {
    let reason = format!("must be a complete JPEG file: {error}");
    ApiError::invalid_field("photo", reason, "That file is damaged or isn't a JPEG photo")
}
