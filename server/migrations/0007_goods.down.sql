DROP TRIGGER update_label_counts ON stores;
DROP TABLE watches, stock_reports, goods_tag_additions, goods_tags, goods_labels;
DROP FUNCTION update_label_counts_of_store, update_label_counts_of_tag, count_if_active, update_report_count, update_addition_count;
