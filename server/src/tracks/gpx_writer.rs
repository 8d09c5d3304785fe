use std::fmt::{self, Write};

use chrono::SecondsFormat;
use quick_xml::escape::escape;

use super::points::{TrackPoint, split_segments};

const HEADER: &str = r#"<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="BackBy" xmlns="http://www.topografix.com/GPX/1/1">"#;

pub fn write_gpx(name: &str, points: &[TrackPoint]) -> Result<String, fmt::Error> {
    let mut document = format!("{HEADER}\n<trk>\n<name>{}</name>\n", escape(name));
    for segment in split_segments(points) {
        document.push_str("<trkseg>\n");
        for TrackPoint { lat, lng, t, .. } in segment {
            write!(document, r#"<trkpt lat="{lat}" lon="{lng}">"#)?;
            if let Some(time) = t {
                write!(
                    document,
                    "<time>{}</time>",
                    time.to_rfc3339_opts(SecondsFormat::AutoSi, true)
                )?;
            }
            document.push_str("</trkpt>\n");
        }
        document.push_str("</trkseg>\n");
    }
    document.push_str("</trk>\n</gpx>\n");
    Ok(document)
}
