use backby_server::catalogue::ExportFormat;

use crate::support::*;

const CLEAN_CSV: &str = "source_id,name,region,lat,lng,grade\na,Café Walk,Hunter,-33.5,151.25,3\n";

#[rstest]
#[case::byte_order_mark(format!("\u{FEFF}{CLEAN_CSV}"))]
#[case::crlf(CLEAN_CSV.replace('\n', "\r\n"))]
#[case::semicolons(CLEAN_CSV.replace(',', ";"))]
#[case::tabs(CLEAN_CSV.replace(',', "\t"))]
#[case::header_case(CLEAN_CSV.replace("source_id", "Source ID").replace("grade", "Grade"))]
#[case::blank_rows(CLEAN_CSV.replace('\n', "\n\n,,,,,\n"))]
#[case::title_row(format!("Walks 2027\n\n{CLEAN_CSV}"))]
#[case::padded_cells(CLEAN_CSV.replace(',', " , "))]
#[case::trailing_separators(CLEAN_CSV.replace('\n', ",,\n"))]
#[tokio::test]
async fn spreadsheet_variant_imports_like_clean_file(#[case] csv: String) {
    let app = TestApp::spawn().await;
    assert_eq!(app.import_catalogue(csv).await.unwrap().added_count, 1);

    assert_eq!(app.import_catalogue(CLEAN_CSV).await.unwrap().unchanged_count, 1);
}

#[rstest]
#[case::windows_1252(b"source_id,name\na,Caf\xE9".to_vec(), "CSV UTF-8")]
#[case::no_header(b"a,Walk,Hunter".to_vec(), "no header row has a source_id column")]
#[case::repeated_column(b"source_id,name,Name".to_vec(), "more than one name column")]
#[case::unquoted_comma(CLEAN_CSV.replace("Café Walk", "A, B").into(), "row 2: has 7 cells")]
#[case::decimal_comma(CLEAN_CSV.replace(',', ";").replace('.', ",").into(), "decimal point")]
#[case::no_position(b"source_id,name,region\na,Walk,Hunter".to_vec(), "lat \"\" is required")]
#[case::repeated_id(format!("{CLEAN_CSV}a,B,C,0,0,").into(), "is also in walks, row 2")]
#[tokio::test]
async fn unusable_file_gets_message_that_names_cause(
    #[case] bytes: Vec<u8>,
    #[case] expected_cause: &str,
) {
    let app = TestApp::spawn().await;

    let message = app.import_catalogue(bytes).await.unwrap_err().to_string();

    assert!(message.contains(expected_cause), "{message}");
}

#[tokio::test]
async fn every_bad_row_is_named_and_nothing_is_imported() {
    let app = TestApp::spawn().await;
    let csv =
        format!("{CLEAN_CSV}\nb,B,Hunter,91,151,\nc,C,Hunter,-33,151,7").replace('\n', "\r\n");

    let message = app.import_catalogue(csv).await.unwrap_err().to_string();

    let expected_lines = [
        "walks, row 4: lat \"91\" must be in -90..=90, got 91",
        "walks, row 5: grade \"7\" must be in 1..=5, got 7",
    ];
    assert_eq!(message.lines().skip(1).collect::<Vec<_>>(), expected_lines);
    assert_eq!(app.database.count_rows("walks").await, 0);
}

#[tokio::test]
async fn unknown_column_is_reported() {
    let app = TestApp::spawn().await;

    let report = app.import_catalogue(CLEAN_CSV.replace("grade", "grde")).await.unwrap();

    assert_eq!(report.ignored_columns, ["grde".to_owned()].into());
}

#[rstest]
#[tokio::test]
async fn export_escapes_formula_reversibly(#[values("=1+1", "+A", "-A", "@A", "'=A")] name: &str) {
    let app = TestApp::spawn().await;
    app.import_catalogue(CLEAN_CSV.replace("Café Walk", &format!("'{name}"))).await.unwrap();

    let csv = app.export_catalogue(ExportFormat::Csv).await;

    assert!(csv.contains(&format!("\"'{name}\",\"Hunter\",-33.5,")), "{csv}");
    assert_eq!(app.import_catalogue(csv).await.unwrap().unchanged_count, 1);
}
